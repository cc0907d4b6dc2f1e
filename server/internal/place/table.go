package place

import (
	"cmp"
	"slices"
	"sort"
	"strings"
)

// span locates a string in Index.stringPool. Unlike a string it holds no pointer, so the garbage collector
// never scans the tables.
type span struct {
	start, end uint32
}

// entry leads from a key to a city.
type entry struct {
	key       span
	cityIndex uint32
}

// table is a list of entries, sorted by key.
type table struct {
	stringPool string
	entries    []entry
}

func newTable(stringPool string, entries []entry) table {
	t := table{stringPool: stringPool, entries: slices.Clone(entries)}
	slices.SortFunc(t.entries, func(a, b entry) int {
		return cmp.Or(strings.Compare(t.getKey(a), t.getKey(b)), cmp.Compare(a.cityIndex, b.cityIndex))
	})
	return t
}

func (t table) getKey(e entry) string {
	return t.stringPool[e.key.start:e.key.end]
}

// findPrefix returns the entries whose key starts with prefix.
func (t table) findPrefix(prefix string) table {
	return t.findRange(prefix, func(key string) bool { return strings.HasPrefix(key, prefix) })
}

// findExact returns the entries with this key.
func (t table) findExact(key string) table {
	return t.findRange(key, func(other string) bool { return other == key })
}

func (t table) findRange(firstKey string, isInRange func(key string) bool) table {
	rest := t.entries[sort.Search(len(t.entries), func(i int) bool { return t.getKey(t.entries[i]) >= firstKey }):]
	if len(rest) == 0 || !isInRange(t.getKey(rest[0])) {
		return table{}
	}
	count := sort.Search(len(rest), func(i int) bool { return !isInRange(t.getKey(rest[i])) })
	return table{stringPool: t.stringPool, entries: rest[:count]}
}
