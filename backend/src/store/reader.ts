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
import { codecs, toCell, type Cells } from '../db/codec';
import { prepared } from '../db/prepared';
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
    const conditions = Object.entries(filter);
    if (conditions.some(([, value]) => Array.isArray(value) && value.length === 0)) return [];
    const values: unknown[] = [this.chapterId];
    let shape = `list ${name} by ${orderBy} where`;
    for (const [field, value] of conditions) {
      if (Array.isArray(value)) for (const item of value) values.push(item);
      else if (value !== null) values.push(toCell(value));
      shape += ` ${field} ${Array.isArray(value) ? value.length : value === null}`;
    }

    const codec = codecs[name];
    const rows = await prepared(this.db, shape, values, ([chapterId, ...rest]) => {
      let query = this.anyTable
        .selectFrom(name as string)
        .select(codec.columns)
        .where('chapterId', '=', chapterId);
      for (const [field, value] of conditions) {
        if (Array.isArray(value)) query = query.where(field, 'in', rest.splice(0, value.length));
        else if (value === null) query = query.where(field, 'is', null);
        else query = query.where(field, '=', rest.shift());
      }
      return orderBy ? query.orderBy(orderBy as string).orderBy('id') : query;
    });
    return rows.map(codec.decode);
  }

  async list<Name extends CollectionName>(
    name: Name,
    filter?: Filter<Rows[Name]>,
    orderBy?: keyof Rows[Name] & string,
  ): Promise<Rows[Name][]> {
    const rows = await this.listUnfiltered(name, filter, orderBy);
    return rows.filter((row) => this.maySee(name, row));
  }

  protected maySee<Name extends CollectionName>(name: Name, row: Rows[Name]): boolean {
    return !this.viewer || sees(this.viewer, audienceOf(name, row));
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
