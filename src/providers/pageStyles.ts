// Only a browser has style sheets.
export {};
