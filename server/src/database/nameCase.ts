import {
  CamelCasePlugin,
  type PluginTransformQueryArgs,
  PostgresDialect,
  PostgresQueryCompiler,
  type RootOperationNode,
} from 'kysely';

export function convertToSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, '_$&').toLowerCase();
}

class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(identifier: string): string {
    return super.sanitizeIdentifier(convertToSnakeCase(identifier));
  }
}

/** Writes each identifier of a statement in snake_case. */
export class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler(): PostgresQueryCompiler {
    return new SnakeCaseCompiler();
  }
}

/** Renames only the columns of results. The base class also copies each statement's whole syntax tree. */
export class CamelCaseResultPlugin extends CamelCasePlugin {
  override transformQuery({node}: PluginTransformQueryArgs): RootOperationNode {
    return node;
  }
}
