import configuration from '../../../firestore.indexes.json';

type Field = { fieldPath: string };

type Filter = {
  compositeFilter?: { filters: Filter[] };
  fieldFilter?: { field: Field; op: string };
  unaryFilter?: { field: Field; op: string };
};

/** The parts of a query, as both SDKs send it, that decide which index it needs. */
export type StructuredQuery = {
  from: [{ collectionId: string; allDescendants?: boolean }];
  where?: Filter;
  orderBy?: { field: Field; direction: string }[];
};

/** `mode` is ASCENDING, DESCENDING or CONTAINS. */
type IndexField = Field & { mode: string };

type Target = { collectionGroup: string; queryScope: string };

type FieldIndex = { queryScope: string; order?: string; arrayConfig?: string };

const EQUALITY_OPERATORS = ['EQUAL', 'IN', 'IS_NULL', 'ARRAY_CONTAINS'];

function listConditions(filter?: Filter): { field: Field; op: string }[] {
  const condition = filter?.fieldFilter ?? filter?.unaryFilter;
  return condition ? [condition] : (filter?.compositeFilter?.filters.flatMap(listConditions) ?? []);
}

/** Without an override for the field or its parent map, a field is indexed in collection scope. */
function hasSingleFieldIndex(target: Target, { fieldPath, mode }: IndexField): boolean {
  const override = configuration.fieldOverrides.find(
    entry =>
      entry.collectionGroup === target.collectionGroup &&
      `${fieldPath}.`.startsWith(`${entry.fieldPath}.`),
  );
  if (!override) return target.queryScope === 'COLLECTION';
  return override.indexes.some(
    (index: FieldIndex) =>
      index.queryScope === target.queryScope && (index.order ?? index.arrayConfig) === mode,
  );
}

function hasCompositeIndex(target: Target, equalities: IndexField[], sorts: IndexField[]): boolean {
  const expectedKeys = [...equalities, ...sorts].map(field => `${field.fieldPath} ${field.mode}`);
  const normalize = (keys: string[]): string =>
    [...keys.slice(0, equalities.length).sort(), ...keys.slice(equalities.length)].join();
  return configuration.indexes.some(
    index =>
      index.collectionGroup === target.collectionGroup &&
      index.queryScope === target.queryScope &&
      normalize(index.fields.map(field => `${field.fieldPath} ${field.order}`)) ===
        normalize(expectedKeys),
  );
}

/** Whether firestore.indexes.json serves `query`, by Firestore's documented rules. */
export function hasIndex({ from: [source], where, orderBy = [] }: StructuredQuery): boolean {
  const target = {
    collectionGroup: source.collectionId,
    queryScope: source.allDescendants ? 'COLLECTION_GROUP' : 'COLLECTION',
  };
  const sorts = orderBy
    .filter(({ field }) => field.fieldPath !== '__name__')
    .map(({ field, direction }) => ({ ...field, mode: direction }));
  const equalities: IndexField[] = [];
  for (const { field, op } of listConditions(where)) {
    const indexField = { ...field, mode: op === 'ARRAY_CONTAINS' ? 'CONTAINS' : 'ASCENDING' };
    if (EQUALITY_OPERATORS.includes(op)) equalities.push(indexField);
    // A range filter sorts by its field.
    else if (!sorts.some(sort => sort.fieldPath === field.fieldPath)) sorts.push(indexField);
  }

  // Single-field indexes serve one sorted field, or any number of equalities.
  const fields = [...equalities, ...sorts];
  const isSimple = sorts.length === 0 || fields.length === 1;
  return (
    (isSimple && fields.every(field => hasSingleFieldIndex(target, field))) ||
    hasCompositeIndex(target, equalities, sorts)
  );
}
