// Writes the licence of each package in the production bundles to assets/licences.json.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import { exportBundles } from './export-bundles';

const PACKAGE_DIRECTORY_PATTERN = /^(.*\/)?node_modules\/(@[^/]+\/)?[^/]+/;

interface PackageLicence {
  name: string;
  licence: string;
  /** Empty if the package includes no licence file. */
  text: string;
}

function readLicence(directory: string): PackageLicence {
  const readText = (fileName: string): string => readFileSync(join(directory, fileName), 'utf8');
  const { name, license } = JSON.parse(readText('package.json')) as {
    name: string;
    license: string;
  };
  const fileNames = readdirSync(directory).filter((fileName) => /^licen[cs]e/i.test(fileName));
  // Joins hard-wrapped lines, so that the paragraphs wrap at the width of the screen.
  const paragraphs = fileNames.flatMap((fileName) =>
    readText(fileName)
      .trim()
      .split(/\n\s*\n/),
  );
  return {
    name,
    licence: license,
    text: paragraphs.map((text) => text.replace(/\s+/g, ' ').trim()).join('\n\n'),
  };
}

const sourcePaths = exportBundles().flatMap((bundle) => bundle.sourcePaths);
const directories = uniq(
  compact(sourcePaths.map((path) => PACKAGE_DIRECTORY_PATTERN.exec(path)?.[0])),
);
const licences = sortBy(uniqBy(directories.map(readLicence), 'name'), 'name');
writeFileSync('assets/licences.json', `${JSON.stringify(licences, null, 2)}\n`);
