import type { Category } from '@lukoshko/core';
import { shareRoot } from '../search/readings';
import { looksLikeAdjective, rootsOf } from '../search/roots';
import { wordsOf } from '../search/words';

export class CategoryTree {
  private readonly byId: Map<string | null, Category>;
  private readonly subtrees = new Map<string, Set<string>>();
  private readonly titles: { category: Category; words: string[]; roots: string[] }[];

  constructor(readonly all: Category[]) {
    this.byId = new Map(all.map((category) => [category.id, category]));
    this.titles = all.map((category) => {
      const words = wordsOf(category.title);
      return { category, words, roots: words.flatMap(rootsOf) };
    });
    for (const { id } of all) {
      // Stops at a category already passed, should parents ever form a ring.
      for (let above = this.get(id); above && !this.subtrees.get(above.id)?.has(id); above = this.get(above.parentId))
        this.subtrees.set(above.id, (this.subtrees.get(above.id) ?? new Set<string>()).add(id));
    }
  }

  get(id: string | null): Category | undefined {
    return this.byId.get(id);
  }

  /** A category's id and those of all the categories under it. */
  idsUnder(id: string): string[] {
    return [...(this.subtrees.get(id) ?? [])];
  }

  /**
   * The categories with all of these folded words in their titles. One is named `wholly` when its title has no other
   * noun: «обувь» names «Детская обувь» wholly, and «Одежда и обувь» in part.
   */
  named(searched: string[], { unfinished = false } = {}): (Category & { wholly: boolean })[] {
    if (searched.length === 0) return [];
    const wanted = searched.map((word) => ({ word, forms: rootsOf(word) }));
    const isCovered = (own: string): boolean =>
      looksLikeAdjective(own) || wanted.some(({ forms }) => shareRoot(forms, rootsOf(own)));
    return this.titles
      .filter(({ words, roots }) =>
        wanted.every(
          ({ word, forms }) => shareRoot(forms, roots) || (unfinished && words.some((own) => own.startsWith(word))),
        ),
      )
      .map(({ category, words }) => ({ ...category, wholly: words.every(isCovered) }));
  }
}
