package customs

import "slices"

// roleContext is what decides between the senses of a phrase.
type roleContext struct {
	// followsItem is true when an item has been named since the last conjunction or count.
	followsItem bool
	// isAlone is true when the rest of the clause is only amounts and descriptors, or the phrase ends a list: "áo và vàng".
	isAlone bool
	// previous and next are the zero phrase at the ends of the clause.
	previous, next phrase
}

// resolveRoles gives each phrase of a clause one role: "vàng" is gold by itself, and a colour after "áo".
func resolveRoles(phrases []phrase) {
	isAmount := func(p phrase) bool { return p.canBe(roleCount, roleTrailingCount, roleMeasure, roleNumber) }
	content := slices.DeleteFunc(slices.Clone(phrases), isAmount)
	hasOneNoun := len(content) > 0 && !slices.ContainsFunc(content[1:], func(p phrase) bool { return p.canBe(roleGoods) || !p.canBe(roleDescriptor) })
	var context roleContext
	for index := range phrases {
		endsList := index == len(phrases)-1 && getPhrase(phrases, index-1).role == roleConjunction && getPhrase(phrases, index-2).role != roleDescriptor
		context.isAlone = hasOneNoun && !context.followsItem || endsList && slices.ContainsFunc(phrases[index].senses, phrases[index].isSpelledAsGoods)
		context.previous, context.next = getPhrase(phrases, index-1), getPhrase(phrases, index+1)
		phrases[index].role = selectRole(phrases[index], context)
		switch phrases[index].role {
		case roleGoods, roleUnlisted, roleUnknown:
			context.followsItem = true
		case roleConjunction, roleCount, roleLinker:
			context.followsItem = false
		}
	}
	markPreamble(phrases)
}

// markPreamble makes fillers of the unknown words that name a sender or a receiver before the first item:
// those before the verb of "ngoại gửi áo len", and those after the preposition of "gửi cho thằng út ít mứt".
func markPreamble(phrases []phrase) {
	itemIndex := slices.IndexFunc(phrases, func(p phrase) bool { return p.role == roleGoods || p.role == roleUnlisted })
	if itemIndex < 0 || slices.ContainsFunc(phrases[:itemIndex], func(p phrase) bool { return p.role == roleConjunction }) {
		return
	}
	verbIndex := slices.IndexFunc(phrases[:itemIndex], func(p phrase) bool { return p.canBe(roleVerb) })
	for index, p := range phrases[:itemIndex] {
		previous := getPhrase(phrases, index-1)
		isSender := index < verbIndex && !slices.ContainsFunc(phrases[:verbIndex], phrase.signalsItem)
		isReceiver := verbIndex >= 0 && index > verbIndex && previous.role == roleFiller && previous.canBe(roleOpener)
		if p.role == roleUnknown && (isSender || isReceiver) {
			phrases[index].role = roleFiller
		}
	}
}

// signalsItem reports whether p shows that unknown words next to it name an item.
func (p phrase) signalsItem() bool {
	return p.role == roleCount || p.role == roleMeasure || p.role == roleUnit
}

// getPhrase returns phrases[index], or the zero phrase when index is out of range.
func getPhrase(phrases []phrase, index int) phrase {
	if index < 0 || index >= len(phrases) {
		return phrase{}
	}
	return phrases[index]
}

func (p phrase) isUnknown() bool {
	return len(p.words) > 0 && p.senses == nil
}

func (p phrase) isSpelledAsGoods(s *sense) bool {
	return s.role == roleGoods && p.isSpelledAs(s)
}

func (p phrase) isEnglishGoods() bool {
	return slices.ContainsFunc(p.senses, func(s *sense) bool { return s.isEnglish })
}

// resemblesListedWord reports whether p only resembles a listed word, as "che" of "che khuyết điểm" resembles "chè".
func resemblesListedWord(p phrase, context roleContext) bool {
	isAccentedUnknown := func(p phrase) bool { return p.isUnknown() && slices.ContainsFunc(p.words, word.hasDiacritics) }
	return len(p.words) == 1 && !slices.ContainsFunc(p.senses, p.isSpelledAs) &&
		(isAccentedUnknown(context.previous) || isAccentedUnknown(context.next))
}

// defaultRoleOrder ranks the senses that the context does not decide.
var defaultRoleOrder = []role{
	roleCount, roleTrailingCount, roleConjunction, roleLinker, roleFiller,
	roleGoods, roleMeasure, roleUnlisted, roleModifier, roleNumber, roleUnit, roleDescriptor, roleIntroducer,
	roleSubject, roleOpener, roleFlavour, roleVerb,
}

func selectRole(p phrase, context roleContext) role {
	if p.isUnknown() || context.followsItem && resemblesListedWord(p, context) {
		return roleUnknown
	}
	next := context.next
	precedesGoods := next.canBe(roleGoods) && !next.canBe(roleDescriptor, roleModifier, roleFiller)

	var preferred []role
	if context.isAlone {
		preferred = append(preferred, roleGoods, roleUnlisted)
	}
	if context.followsItem && next.isUnknown() && !p.canBe(roleConjunction, roleLinker, roleModifier, roleIntroducer, roleFiller) {
		preferred = append(preferred, roleOpener)
	}
	if precedesGoods || next.isUnknown() && p.canBe(roleGoods) {
		preferred = append(preferred, roleUnit)
	}
	if next.isUnknown() && !p.canBe(roleGoods, roleIntroducer) {
		preferred = append(preferred, roleUnlisted)
	}
	if context.followsItem || next.isEnglishGoods() {
		preferred = append(preferred, roleConjunction, roleLinker, roleModifier, roleSubject, roleIntroducer, roleDescriptor)
	}
	preferred = append(preferred, defaultRoleOrder...)
	selected := preferred[slices.IndexFunc(preferred, func(candidate role) bool { return p.canBe(candidate) })]
	if !context.followsItem && !next.isEnglishGoods() && (selected == roleSubject || selected == roleOpener || selected == roleFlavour) {
		return roleUnknown // It has no item to describe.
	}
	return selected
}
