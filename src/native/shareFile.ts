import {Platform} from 'react-native';
import Share, {type ShareOptions} from 'react-native-share';

const MIME_TYPE_BY_EXTENSION = {
  json: 'application/json',
  pdf: 'application/pdf',
};

/** The first Android API level whose `MimeTypeMap` maps JSON to an extension. */
const MIN_JSON_MIME_API_LEVEL = 29;

type SharedFile = {
  baseName: string;
  extension: keyof typeof MIME_TYPE_BY_EXTENSION;
  base64: string;
};

function buildFileOptions(file: SharedFile): ShareOptions {
  const {baseName, extension, base64} = file;
  const type = MIME_TYPE_BY_EXTENSION[extension];
  // Android slices the payload at a fixed offset, so the URL has no charset parameter.
  const url = `data:${type};base64,${base64}`;
  const filename = `${baseName}.${extension}`;

  if (Platform.OS !== 'android') {
    return {type, url, filename};
  }
  // The library's FileProvider serves only the internal cache. With `url` it
  // appends the extension from MimeTypeMap; with `urls` it keeps the name.
  return extension === 'json' && Platform.Version < MIN_JSON_MIME_API_LEVEL
    ? {type, urls: [url], filenames: [filename], useInternalStorage: true}
    : {type, url, filename: baseName, useInternalStorage: true};
}

/** Opens the share sheet. Resolves when the user shares or cancels. */
export async function shareFile(file: SharedFile): Promise<void> {
  await Share.open({...buildFileOptions(file), failOnCancel: false});
}
