import { readFileSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';

interface XmlElement {
  name: string;
  attributes: Record<string, string>;
  children: XmlElement[];
}

const ATTRIBUTES_KEY = ':@';
type ParsedNode = Record<string, ParsedNode[]> & {
  [ATTRIBUTES_KEY]?: Record<string, string>;
};

function toElement(node: ParsedNode): XmlElement {
  const name = Object.keys(node).find(key => key !== ATTRIBUTES_KEY) ?? '';
  const content = node[name];
  return {
    name,
    attributes: node[ATTRIBUTES_KEY] ?? {},
    children: Array.isArray(content) ? content.map(toElement) : [],
  };
}

/** Parses the XML file at `path`, and throws unless it is well-formed. */
export function readXml(path: string): XmlElement {
  const parser = new XMLParser({
    preserveOrder: true,
    ignoreAttributes: false,
    attributeNamePrefix: '',
  });
  return toElement({
    document: parser.parse(readFileSync(path, 'utf8'), true),
  });
}

export function findElements(parent: XmlElement, name: string): XmlElement[] {
  return parent.children.flatMap(child => [
    ...(child.name === name ? [child] : []),
    ...findElements(child, name),
  ]);
}

export function findAttributeValues(
  parent: XmlElement,
  elementName: string,
  attributeName: string,
): string[] {
  return findElements(parent, elementName).flatMap(
    element => element.attributes[attributeName] ?? [],
  );
}
