/** The Kotlin is not compiled in CI, so its declarations are compared with TypeScript's as text. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import ts from 'typescript';

import { MAX_FILE_BYTES } from '@/lib/scan/ShareIntake';
import {
  listModuleNames,
  listModuleSources,
  MODULES_DIRECTORY,
  PROJECT_DIRECTORY,
} from '@/scripts/android/project';

/** A parameter's type: a scalar's name with `?` when nullable, a list, or a record's fields. */
type Shape = string | Shape[] | { [field: string]: Shape };
type Signatures = Record<string, { isAsync: boolean; parameters: Shape[] }>;

const KOTLIN_SCALARS: Record<string, string> = {
  Int: 'number',
  Float: 'number',
  Double: 'number',
  Boolean: 'boolean',
  String: 'string',
  ByteArray: 'Uint8Array',
  'SharedRef<Bitmap>': 'SharedRef',
};
const FUNCTION_PATTERN =
  /\b(Async)?Function(?:<.*>)?\("(\w+)"\)(?: Coroutine)? \{((?: ?\w+: [\w<>?]+,?)*)/g;

const moduleNames = listModuleNames();
const allKotlin = moduleNames.map(readKotlin).join('\n');
const program = createProgram();
const checker = program.getTypeChecker();

function readKotlin(moduleName: string): string {
  const sources = listModuleSources(moduleName);
  return sources.map((filePath) => readFileSync(filePath, 'utf8')).join('\n');
}

function getNativeName(moduleName: string): string {
  return /\bName\("(\w+)"\)/.exec(readKotlin(moduleName))![1];
}

function getTypesPath(moduleName: string): string {
  return path.join(MODULES_DIRECTORY, moduleName, `${getNativeName(moduleName)}.types.ts`);
}

function createProgram(): ts.Program {
  const { config } = ts.readConfigFile(
    path.join(PROJECT_DIRECTORY, 'tsconfig.json'),
    ts.sys.readFile,
  );
  const { options } = ts.parseJsonConfigFileContent(config, ts.sys, PROJECT_DIRECTORY);
  return ts.createProgram(moduleNames.map(getTypesPath), { ...options, types: [] });
}

function findDeclaration(moduleName: string): ts.ClassDeclaration {
  return program.getSourceFile(getTypesPath(moduleName))!.statements.find(ts.isClassDeclaration)!;
}

function markNullable(shape: Shape): Shape {
  return typeof shape === 'string' ? `${shape}?` : { nullable: shape };
}

function getKotlinShape(type: string): Shape {
  if (type.endsWith('?')) return markNullable(getKotlinShape(type.slice(0, -1)));
  if (type in KOTLIN_SCALARS) return KOTLIN_SCALARS[type];
  if (type.startsWith('List<')) return [getKotlinShape(type.slice('List<'.length, -1))];
  const body = new RegExp(`class ${type} : Record \\{([^}]*)\\}`).exec(allKotlin)![1];
  const fields = [...body.matchAll(/@Field var (\w+): (\S+)/g)];
  return Object.fromEntries(fields.map(([, name, fieldType]) => [name, getKotlinShape(fieldType)]));
}

function getTypeScriptShape(type: ts.Type): Shape {
  const valueType = type.getNonNullableType();
  if (valueType !== type) return markNullable(getTypeScriptShape(valueType));
  if (type.getProperty('nativeRefType') || type.getConstructSignatures().length > 0) {
    return 'SharedRef';
  }
  if (type.getSymbol()?.name === 'Uint8Array') return 'Uint8Array';
  if (checker.isArrayType(type)) return [getTypeScriptShape(type.getNumberIndexType()!)];
  if (!(type.flags & ts.TypeFlags.Object)) return checker.typeToString(type);
  return Object.fromEntries(
    type
      .getProperties()
      .map((field) => [field.name, getTypeScriptShape(checker.getTypeOfSymbol(field))]),
  );
}

function getKotlinSignatures(moduleName: string): Signatures {
  const matches = [...readKotlin(moduleName).matchAll(FUNCTION_PATTERN)];
  return Object.fromEntries(
    matches.map(([, asyncPrefix, name, parameterList]) => {
      const types = [...parameterList.matchAll(/: ([\w<>?]+)/g)].map(([, type]) => type);
      return [name, { isAsync: Boolean(asyncPrefix), parameters: types.map(getKotlinShape) }];
    }),
  );
}

function getTypeScriptSignatures(moduleName: string): Signatures {
  const methods = findDeclaration(moduleName).members.filter(ts.isMethodDeclaration);
  return Object.fromEntries(
    methods.map(({ name, type, parameters }) => [
      name.getText(),
      {
        isAsync: type!.getText().startsWith('Promise<'),
        parameters: parameters.map((node) => getTypeScriptShape(checker.getTypeAtLocation(node))),
      },
    ]),
  );
}

function getTypeScriptEvents(moduleName: string): string[] {
  const eventMap = findDeclaration(moduleName).heritageClauses![0].types[0].typeArguments?.[0];
  const events = eventMap ? checker.getTypeAtLocation(eventMap).getProperties() : [];
  return events.map(({ name }) => name).sort();
}

describe.each(moduleNames)('module %s', (moduleName) => {
  test('is required by the name that Kotlin registers', () => {
    const index = readFileSync(path.join(MODULES_DIRECTORY, moduleName, 'index.ts'), 'utf8');

    expect(index).toContain(`('${getNativeName(moduleName)}')`);
  });

  test('has the same functions, parameters and record fields in Kotlin and TypeScript', () => {
    expect(getKotlinSignatures(moduleName)).toEqual(getTypeScriptSignatures(moduleName));
  });

  test('declares the events of its TypeScript type', () => {
    const declaration = /\bEvents\((".*")\)/.exec(readKotlin(moduleName))?.[1] ?? '';

    expect(JSON.parse(`[${declaration}]`).sort()).toEqual(getTypeScriptEvents(moduleName));
  });

  test('emits each of its events and no other', () => {
    const calls = readKotlin(moduleName).matchAll(/\b(?:emit|send)Event\(\s*"(\w+)"/g);
    const emittedNames = new Set([...calls].map(([, name]) => name));

    expect([...emittedNames].sort()).toEqual(getTypeScriptEvents(moduleName));
  });
});

test('every Coroutine lambda has an arrow, without which its overload is ambiguous', () => {
  expect(allKotlin).not.toMatch(/ Coroutine \{(?!.*->)/);
});

test('Kotlin limits a shared file to MAX_FILE_BYTES', () => {
  const factors = /const val MAX_FILE_BYTES = (.+)/.exec(allKotlin)![1].split('*').map(Number);

  expect(factors.reduce((product, factor) => product * factor)).toBe(MAX_FILE_BYTES);
});
