import type {
  KyselyPlugin,
  PluginTransformQueryArgs,
  PluginTransformResultArgs,
  QueryResult,
  RootOperationNode,
  UnknownRow,
} from 'kysely';

/** A plugin that records whether any statement inserted, updated or deleted a row. */
export class ChangeDetector implements KyselyPlugin {
  hasChanges = false;

  transformQuery({node}: PluginTransformQueryArgs): RootOperationNode {
    return node;
  }

  async transformResult({
    result,
  }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    this.hasChanges ||= Boolean(result.numAffectedRows);
    return result;
  }
}
