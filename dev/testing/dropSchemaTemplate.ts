import {dropDatabase} from '../databases';

export default function dropSchemaTemplate(): Promise<void> {
  return dropDatabase(String(process.env.POTLI_SCHEMA_TEMPLATE_URL));
}
