package customs

import (
	"cmp"
	"slices"
	"strings"
	"sync"

	"guixa/server/internal/api"
	"guixa/server/internal/text"
)

const maxSuggestionCount = 8

// completion is a synonym that can be suggested.
type completion struct {
	name  string
	words []word
	kind  *itemKind
	// language is empty for a product name.
	language api.Language
}

// getCompletions returns the synonyms that are not templates. Each kind lists its most common names first,
// so they are ordered by their index within the kind.
var getCompletions = sync.OnceValue(func() []completion {
	var completionsByIndex [][]completion
	add := func(kind *itemKind, language api.Language, synonyms []string, firstIndex int) {
		for index, synonym := range synonyms {
			if strings.ContainsAny(synonym, "{"+numberMarker) {
				continue
			}
			for len(completionsByIndex) <= firstIndex+index {
				completionsByIndex = append(completionsByIndex, nil)
			}
			name := strings.TrimSuffix(synonym, varietyMarker)
			added := completion{name: name, words: slices.Concat(splitClauses(name)...), kind: kind, language: language}
			completionsByIndex[firstIndex+index] = append(completionsByIndex[firstIndex+index], added)
		}
	}
	for _, kind := range getCatalog().kinds {
		add(kind, api.LanguageVi, kind.synonymsVi, 0)
		add(kind, api.LanguageEn, kind.synonymsEn, 0)
		add(kind, "", kind.productNames, len(kind.synonymsEn))
	}
	return slices.Concat(completionsByIndex...)
})

// SuggestItems completes the item name with which query ends. It skips leading words, such as a quantity,
// until some name matches. Names that start with the typed words come first, then names in language, then shorter names.
func SuggestItems(query string, language api.Language) []api.ItemSuggestion {
	suggestions := []api.ItemSuggestion{}
	clauses := splitClauses(text.Clean(query))
	if len(clauses) == 0 {
		return suggestions
	}
	var matches []rankedCompletion
	for typed := clauses[len(clauses)-1]; len(typed) > 0 && len(matches) == 0; typed = typed[1:] {
		matches = rankCompletions(typed, language)
	}
	for _, match := range matches {
		isDuplicate := slices.ContainsFunc(suggestions, func(s api.ItemSuggestion) bool { return s.Name == match.name })
		if !isDuplicate && len(suggestions) < maxSuggestionCount {
			suggestions = append(suggestions, api.ItemSuggestion{Name: match.name, ItemKind: match.kind.id, Category: match.kind.category})
		}
	}
	return suggestions
}

type rankedCompletion struct {
	*completion
	// wordIndex is the index of the word at which the typed words match.
	wordIndex       int
	languagePenalty int
}

func rankCompletions(typed []word, language api.Language) []rankedCompletion {
	var matches []rankedCompletion
	completions := getCompletions()
	for index := range completions {
		match := rankedCompletion{completion: &completions[index], wordIndex: findTypedWords(completions[index].words, typed)}
		if match.wordIndex < 0 {
			continue
		}
		if match.language != "" && match.language != language {
			match.languagePenalty = 1
		}
		matches = append(matches, match)
	}
	slices.SortStableFunc(matches, func(a, b rankedCompletion) int {
		return cmp.Or(a.wordIndex-b.wordIndex, a.languagePenalty-b.languagePenalty, len(a.words)-len(b.words))
	})
	return matches
}

// findTypedWords returns the index in listed at which typed occurs, or -1. The last typed word may be incomplete.
func findTypedWords(listed, typed []word) int {
	lastIndex := len(typed) - 1
	for index := 0; index+lastIndex < len(listed); index++ {
		window := listed[index : index+len(typed)]
		if strings.HasPrefix(window[lastIndex].key, typed[lastIndex].key) &&
			slices.EqualFunc(typed[:lastIndex], window[:lastIndex], func(a, b word) bool { return a.key == b.key }) &&
			slices.EqualFunc(typed, window, word.isCompatibleWith) {
			return index
		}
	}
	return -1
}
