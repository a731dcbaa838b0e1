import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';
import {readProjectFile} from '../../../scripts/project';

/** Throws when the file is not well-formed. */
export function parseXml(relativePath) {
  return new DOMParser({onError: onWarningStopParsing}).parseFromString(
    readProjectFile(relativePath),
    'text/xml',
  );
}

export function findElements(parent, tagName) {
  return Array.from(parent.getElementsByTagName(tagName));
}

export function getAttributeValues(parent, tagName, attributeName) {
  return findElements(parent, tagName)
    .filter(element => element.hasAttribute(attributeName))
    .map(element => element.getAttribute(attributeName));
}
