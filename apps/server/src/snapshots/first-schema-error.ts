import * as z from 'zod';

interface SchemaNode {
  schema: z.core.$ZodType;
  value: unknown;
  path: PropertyKey[];
}

function findInvalidChild({ schema, value, path }: SchemaNode): SchemaNode | undefined {
  if (typeof value !== 'object' || value === null) return undefined;
  if (schema instanceof z.ZodDefault) return { schema: schema.unwrap(), value, path };

  if (schema instanceof z.ZodArray && Array.isArray(value)) {
    const index = value.findIndex((element) => !z.validate(schema.element, element));
    return index === -1 ? undefined : { schema: schema.element, value: value[index], path: [...path, index] };
  }
  if (schema instanceof z.ZodObject) {
    return Object.keys(schema.shape)
      .map((key) => ({ schema: schema.shape[key], value: Reflect.get(value, key), path: [...path, key] }))
      .find((child) => !z.validate(child.schema, child.value));
  }
  return undefined;
}

function describeInvalidNode(node: SchemaNode): string {
  const invalidChild = findInvalidChild(node);
  if (invalidChild) return describeInvalidNode(invalidChild);

  const message = z.safeParse(node.schema, node.value).error?.issues[0]?.message;
  return `${z.core.toDotPath(node.path)}: ${message}`;
}

/**
 * Describes the first part of `body` that breaks `schema`. `safeParse` would collect every issue,
 * which exhausts the heap when a large body has millions.
 */
export function findFirstSchemaError(schema: z.ZodType, body: unknown): string | undefined {
  return z.validate(schema, body) ? undefined : describeInvalidNode({ schema, value: body, path: ['body'] });
}
