import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { assembleCatalog } from './assemble-catalog';
import { buildBaseMap } from './base-map/build-base-map';
import { createBuildReport, REPORT_FILE, type BuildReport } from './build-report';
import type { CatalogContent } from './catalog-content';
import { readEditorialContent } from './editorial/read-editorial-content';
import { readGlossary } from './glossary/read-glossary';
import { createHanConverter } from './languages/han-converter';
import { assertReplaceable, replaceDirectory } from './output/replace-directory';
import { writeCatalogFiles } from './output/write-catalog-files';
import { readSources } from './sources/read-sources';

type ContentOptions = Readonly<{
  contentDirectory: string;
  /** A directory that does not exist gives the editorial catalog. */
  sourceDirectory: string;
  contentVersion: number;
}>;

type BuildOptions = ContentOptions & Readonly<{ outputDirectory: string }>;

/** Reads and combines the inputs, and writes nothing. Throws an `InputError` for a faulty input. */
export function buildCatalogContent({
  contentDirectory,
  sourceDirectory,
  contentVersion,
}: ContentOptions): Readonly<{ content: CatalogContent; report: BuildReport }> {
  const glossary = readGlossary(contentDirectory);
  const { tables, rejections, findings } = assembleCatalog({
    glossary,
    editorial: readEditorialContent(contentDirectory),
    sources: readSources(sourceDirectory),
  });
  const baseMap = buildBaseMap(sourceDirectory, createHanConverter(glossary));
  const content: CatalogContent = { ...tables, baseMap, contentVersion };
  return { content, report: createBuildReport(content, rejections, findings) };
}

/** Builds the catalog files and `report.json`. */
export function buildCatalog({ outputDirectory, ...contentOptions }: BuildOptions): BuildReport {
  assertReplaceable(outputDirectory);
  const { content, report } = buildCatalogContent(contentOptions);
  replaceDirectory(outputDirectory, (directory) => {
    writeCatalogFiles(content, directory);
    writeFileSync(path.join(directory, REPORT_FILE), `${JSON.stringify(report, null, 2)}\n`);
  });
  return report;
}
