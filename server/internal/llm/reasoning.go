package llm

import (
	"strings"
	"unicode"
)

const reasoningStartTag, reasoningEndTag = "<think>", "</think>"

// reasoningFilter removes the <think> blocks and white space that precede an answer. A tag may span fragments.
type reasoningFilter struct {
	pending       string
	isInReasoning bool
	isInAnswer    bool
}

// filterFragment returns the text that fragment adds to the answer.
func (f *reasoningFilter) filterFragment(fragment string) string {
	if f.isInAnswer {
		return fragment
	}
	f.pending += fragment
	for {
		if f.isInReasoning {
			_, rest, hasEndTag := strings.Cut(f.pending, reasoningEndTag)
			if !hasEndTag {
				f.pending = f.pending[max(0, len(f.pending)-len(reasoningEndTag)):]
				return ""
			}
			f.pending = rest
		}
		f.pending, f.isInReasoning = strings.CutPrefix(strings.TrimLeftFunc(f.pending, unicode.IsSpace), reasoningStartTag)
		if !f.isInReasoning {
			break
		}
	}
	if strings.HasPrefix(reasoningStartTag, f.pending) {
		return ""
	}
	f.isInAnswer = true
	return f.pending
}
