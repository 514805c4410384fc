const FALLBACK_NAME = 'Stowline';
/** 60 characters of four bytes each, with the extension, stay under the limit of 255 bytes. */
const MAX_NAME_LENGTH = 60;

/** A name that every file system and file URI takes literally, from text that the user typed. */
export function createFileName(name: string, extension: string): string {
  const safeName = name
    .replace(/[\u0000-\u001F<>:"/\\|?*%#[\]^]/g, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+|[. ]+$/g, '');
  return `${[...safeName].slice(0, MAX_NAME_LENGTH).join('') || FALLBACK_NAME}.${extension}`;
}
