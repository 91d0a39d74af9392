export default 'SvgPicture';
