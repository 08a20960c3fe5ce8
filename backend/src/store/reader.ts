import { notFound } from '@chapter/domain/api/refusal';
import type { Chapter } from '@chapter/domain/chapters/schema';
import type { Actor } from '@chapter/domain/members/roles';
import { sees } from '@chapter/domain/sync/collection';
import {
  audienceOf,
  collections,
  type CollectionName,
  type Rows,
} from '@chapter/domain/sync/collections';
import type { Kysely } from 'kysely';
import { codecs, type Cells } from '../db/codec';
import type { Db } from '../db/tables';

/** Fields that must equal a value, or one of several. */
export type Filter<Row> = { [Field in keyof Row]?: Row[Field] | readonly Row[Field][] };

/** One chapter's rows as one viewer may see them. Another chapter's row is simply not there. */
export class Reader {
  constructor(
    /** For queries that these methods don't cover. Limit them to `chapterId`. */
    readonly db: Db,
    readonly chapterId: string,
    /** Null for the backend's own work, which sees everything. */
    readonly viewer: Actor | null,
  ) {}

  /** The same handle, for queries written once for every collection. */
  protected get anyTable() {
    return this.db as unknown as Kysely<Record<string, Cells>>;
  }

  /** Matching rows whoever may see them. For tallies and cascades, never for an answer. */
  async listUnfiltered<Name extends CollectionName>(
    name: Name,
    filter: Filter<Rows[Name]> = {},
    orderBy?: keyof Rows[Name] & string,
  ): Promise<Rows[Name][]> {
    const codec = codecs[name];
    const table: string = name;
    let query = this.anyTable
      .selectFrom(table)
      .select(codec.columns)
      .where('chapterId', '=', this.chapterId);
    for (const [field, value] of Object.entries(filter)) {
      if (Array.isArray(value) && value.length === 0) return [];
      const operator = Array.isArray(value) ? 'in' : value === null ? 'is' : '=';
      query = query.where(field, operator, typeof value === 'boolean' ? Number(value) : value);
    }
    if (orderBy) query = query.orderBy(orderBy as string).orderBy('id');
    return (await query.execute()).map(codec.decode);
  }

  async list<Name extends CollectionName>(
    name: Name,
    filter?: Filter<Rows[Name]>,
    orderBy?: keyof Rows[Name] & string,
  ): Promise<Rows[Name][]> {
    const { viewer } = this;
    const rows = await this.listUnfiltered(name, filter, orderBy);
    return viewer ? rows.filter((row) => sees(viewer, audienceOf(name, row))) : rows;
  }

  async find<Name extends CollectionName>(name: Name, id: string): Promise<Rows[Name] | undefined> {
    return (await this.list(name, withId(id)))[0];
  }

  /** Refuses with 404 where the row is missing or hidden. */
  async get<Name extends CollectionName>(name: Name, id: string): Promise<Rows[Name]> {
    const row = await this.find(name, id);
    if (!row) throw notFound(collections[name].noun);
    return row;
  }

  chapter(): Promise<Chapter> {
    return this.get('chapters', this.chapterId);
  }
}

export const withId = <Row>(id: string | readonly string[]) => ({ id }) as unknown as Filter<Row>;
