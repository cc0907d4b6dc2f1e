package customs

import (
	"fmt"
	"maps"
	"slices"
	"strings"
	"sync"
)

// role is what a phrase does in a list of goods. README.md describes the roles of vocabulary.csv.
type role string

const (
	roleGoods         role = "goods"
	roleUnlisted      role = "unlisted"
	roleUnknown       role = "unknown"
	roleModifier      role = "modifier"
	roleDescriptor    role = "descriptor"
	roleIntroducer    role = "introducer"
	roleOpener        role = "opener"
	roleSubject       role = "subject"
	roleFlavour       role = "flavour"
	roleVerb          role = "verb"
	roleLinker        role = "linker"
	roleConjunction   role = "conjunction"
	roleCount         role = "count"
	roleTrailingCount role = "trailing_count"
	roleNumber        role = "number"
	roleMeasure       role = "measure"
	roleUnit          role = "unit"
	roleFiller        role = "filler"
)

// Markers in the phrases of the tables.
const (
	numberMarker  = "#"
	varietyMarker = " *"
)

// sense is one meaning of a phrase.
type sense struct {
	role  role
	words []word
	// kind is the kind that goods are, or that a modifier adds.
	kind *itemKind
	// replacedKind restricts a modifier to items of that kind, which it replaces.
	replacedKind  *itemKind
	isEnglish     bool
	isPlural      bool
	isProductName bool
	isBrand       bool
	// takesVariety marks a generic noun, such as "áo", after which unknown words name a variety of it.
	takesVariety bool
}

// trieNode indexes phrases by the keys of their words.
type trieNode struct {
	children map[string]*trieNode
	senses   []*sense
}

func (n *trieNode) insert(inserted sense) {
	for _, listed := range inserted.words {
		if n.children == nil {
			n.children = map[string]*trieNode{}
		}
		if n.children[listed.key] == nil {
			n.children[listed.key] = &trieNode{}
		}
		n = n.children[listed.key]
	}
	n.senses = append(n.senses, &inserted)
}

// appendMatches appends the senses of each phrase whose keys are a prefix of words.
func (n *trieNode) appendMatches(matches []*sense, words []word) []*sense {
	if n == nil {
		return matches
	}
	matches = append(matches, n.senses...)
	if len(words) == 0 {
		return matches
	}
	if words[0].isNumber {
		matches = n.children[numberMarker].appendMatches(matches, words[1:])
	}
	return n.children[words[0].key].appendMatches(matches, words[1:])
}

type lexicon struct {
	root trieNode
	// sortedKeys has the key of every word of every phrase.
	sortedKeys []string
}

func (l *lexicon) hasKey(key string) bool {
	_, isListed := slices.BinarySearch(l.sortedKeys, key)
	return isListed
}

var getLexicon = sync.OnceValue(buildLexicon)

type lexiconBuilder struct {
	root     trieNode
	keys     map[string]bool
	wordSets map[string][]string
	// parsedFields caches parseField, since templates repeat a few words many times.
	parsedFields map[string][]word
}

func buildLexicon() *lexicon {
	builder := lexiconBuilder{keys: map[string]bool{}, wordSets: map[string][]string{}, parsedFields: map[string][]word{}}
	for _, row := range mustReadTable("word_sets.csv") {
		builder.wordSets[row["name"]] = splitPhrases(row["phrases"])
	}
	kinds := getCatalog()
	for _, kind := range kinds.kinds {
		builder.addPhrases(kind.synonymsVi, sense{role: roleGoods, kind: kind})
		builder.addPhrases(kind.synonymsEn, sense{role: roleGoods, kind: kind, isEnglish: true})
		builder.addPhrases(kind.productNames, sense{role: roleGoods, kind: kind, isProductName: true})
	}
	for _, row := range mustReadTable("vocabulary.csv") {
		builder.addPhrases(splitPhrases(row["phrases"]), sense{
			role:         role(row["role"]),
			kind:         kinds.kindsByID[row["item_kind"]],
			replacedKind: kinds.kindsByID[row["replaced_kind"]],
			isBrand:      row["topic"] == "brand",
		})
	}
	return &lexicon{root: builder.root, sortedKeys: slices.Sorted(maps.Keys(builder.keys))}
}

func (b *lexiconBuilder) addSense(meaning sense) {
	b.root.insert(meaning)
	for _, listed := range meaning.words {
		b.keys[listed.key] = true
	}
}

func (b *lexiconBuilder) addPhrases(templates []string, meaning sense) {
	for _, template := range templates {
		template, meaning.takesVariety = strings.CutSuffix(template, varietyMarker)
		for _, phrase := range b.expandTemplate(template) {
			meaning.words = nil
			for field := range strings.FieldsSeq(phrase) {
				meaning.words = append(meaning.words, b.parseField(field)...)
			}
			meaning.isPlural = meaning.isEnglish && strings.HasSuffix(phrase, "s") && !strings.HasSuffix(phrase, "ss")
			b.addSense(meaning)
			if meaning.isEnglish || meaning.isProductName || isLoanword(meaning) {
				b.addPlural(meaning)
			}
			if meaning.role == roleGoods && phrase == template && len(meaning.words) > 1 {
				b.addJoinedSpelling(meaning)
			}
		}
	}
}

// isLoanword reports whether a Vietnamese synonym is a word such as "laptop", which is too long to be a syllable.
func isLoanword(meaning sense) bool {
	return meaning.role == roleGoods && len(meaning.words) == 1 && len(meaning.words[0].key) > 3 && !meaning.words[0].hasDiacritics()
}

// addJoinedSpelling adds a phrase as typed without spaces and diacritics, such as "sacduphong".
func (b *lexiconBuilder) addJoinedSpelling(spaced sense) {
	var key strings.Builder
	for _, listed := range spaced.words {
		key.WriteString(listed.key)
	}
	if key.Len() >= minJoinedLength {
		spaced.words = []word{{key: key.String()}}
		b.addSense(spaced)
	}
}

// addPlural adds each regular English plural ending. A wrong one, such as "boxs", only matches a typing error.
func (b *lexiconBuilder) addPlural(singular sense) {
	lastIndex := len(singular.words) - 1
	key := singular.words[lastIndex].key
	pluralKeys := []string{key + "s", key + "es"}
	if stem, endsInY := strings.CutSuffix(key, "y"); endsInY {
		pluralKeys[1] = stem + "ies"
	}
	for _, pluralKey := range pluralKeys {
		plural := singular
		plural.words = slices.Clone(singular.words)
		plural.words[lastIndex].key = pluralKey
		plural.isPlural = true
		b.addSense(plural)
	}
}

// expandTemplate replaces each {name} in template with every phrase of that word set.
func (b *lexiconBuilder) expandTemplate(template string) []string {
	before, rest, hasSet := strings.Cut(template, "{")
	if !hasSet {
		return []string{template}
	}
	name, after, _ := strings.Cut(rest, "}")
	members, isDefined := b.wordSets[name]
	if !isDefined {
		panic(fmt.Sprintf("word set %q of phrase %q is not in word_sets.csv", name, template))
	}
	var phrases []string
	for _, member := range members {
		phrases = append(phrases, b.expandTemplate(before+member+after)...)
	}
	return phrases
}

func (b *lexiconBuilder) parseField(field string) []word {
	if field == numberMarker {
		return []word{{key: numberMarker}}
	}
	if b.parsedFields[field] == nil {
		b.parsedFields[field] = slices.Concat(splitClauses(field)...)
	}
	return b.parsedFields[field]
}
