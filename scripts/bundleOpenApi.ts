// Merges server/api/resources/*.yaml into server/api/openapi.yaml, which both generators read.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { parse, stringify } from 'yaml';

type Section = Record<string, unknown>;
type Resource = { paths?: Section; components?: Record<string, Section> };

const API_DIRECTORY = path.join(__dirname, '../server/api');
const HEADER = '# Code generated from resources/*.yaml by `npm run generate`. DO NOT EDIT.\n';

function mergeSection(target: Section, source: Section, fileName: string): void {
  for (const [key, value] of Object.entries(source)) {
    if (key in target) throw new Error(`${fileName} redefines "${key}"`);
    target[key] = value;
  }
}

const metadata: Section = {};
const allPaths: Section = {};
const allComponents: Record<string, Section> = {};

for (const fileName of readdirSync(path.join(API_DIRECTORY, 'resources')).sort()) {
  const source = readFileSync(path.join(API_DIRECTORY, 'resources', fileName), 'utf8');
  const { paths = {}, components = {}, ...topLevelFields } = parse(source) as Resource;
  mergeSection(metadata, topLevelFields, fileName);
  mergeSection(allPaths, paths, fileName);
  for (const [sectionName, section] of Object.entries(components)) {
    mergeSection((allComponents[sectionName] ??= {}), section, fileName);
  }
}

const spec = { ...metadata, paths: allPaths, components: allComponents };
writeFileSync(path.join(API_DIRECTORY, 'openapi.yaml'), HEADER + stringify(spec));
