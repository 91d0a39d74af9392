import { pickLogo } from './pickLogo';

let mockCharactersPerPixel;

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///a.jpg' }] }),
}));
jest.mock('expo-image-manipulator', () => {
  const picture = ({ width, height }) => ({
    resize: picture,
    renderAsync: async () => ({
      width,
      height,
      saveAsync: async () => ({ base64: 'A'.repeat(width * height * mockCharactersPerPixel) }),
    }),
  });
  return { SaveFormat: {}, ImageManipulator: { manipulate: () => picture({ width: 4000, height: 2000 }) } };
});

test.each([
  [1, 384, 192],
  [6, 216, 108],
])(
  'at %i characters a pixel, the logo is kept at %i × %i so that a slow link can carry it',
  async (characters, width, height) => {
    mockCharactersPerPixel = characters;
    expect((await pickLogo()).split(',')[1]).toHaveLength(width * height * characters);
  },
);
