package customs

import "slices"

// roleContext is what decides between the senses of a phrase.
type roleContext struct {
	// followsItem is true when an item has been named since the last conjunction or count.
	followsItem bool
	// isAlone is true when the rest of the clause is only amounts.
	isAlone bool
	// next is the zero phrase at the end of the clause.
	next phrase
}

// resolveRoles gives each phrase of a clause one role: "vàng" is gold by itself, and a colour after "áo".
func resolveRoles(phrases []phrase) {
	contentCount := 0
	for _, p := range phrases {
		if !p.canBe(roleCount, roleTrailingCount, roleMeasure, roleNumber) {
			contentCount++
		}
	}
	context := roleContext{isAlone: contentCount == 1}
	for index := range phrases {
		context.next = getPhrase(phrases, index+1)
		phrases[index].role = selectRole(phrases[index], context)
		switch phrases[index].role {
		case roleGoods, roleUnlisted, roleUnknown:
			context.followsItem = true
		case roleConjunction, roleCount, roleLinker:
			context.followsItem = false
		}
	}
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

func (p phrase) isEnglishGoods() bool {
	return slices.ContainsFunc(p.senses, func(s *sense) bool { return s.isEnglish })
}

// startsProperName reports whether p only resembles a listed word, as "Tiên" of "Tiên Lãng" resembles "tiền".
func startsProperName(p, next phrase) bool {
	return len(p.words) == 1 && p.words[0].hasDiacritics() && !p.isSpelledAs(p.senses[0]) &&
		p.isProperName() && next.isUnknown() && next.isProperName()
}

// defaultRoleOrder ranks the senses that the context does not decide.
var defaultRoleOrder = []role{
	roleCount, roleTrailingCount, roleConjunction, roleLinker, roleFiller,
	roleGoods, roleMeasure, roleUnlisted, roleModifier, roleNumber, roleUnit, roleDescriptor, roleIntroducer,
}

func selectRole(p phrase, context roleContext) role {
	if p.isUnknown() || context.followsItem && startsProperName(p, context.next) {
		return roleUnknown
	}
	next := context.next
	precedesGoods := next.canBe(roleGoods) && !next.canBe(roleDescriptor, roleModifier, roleFiller)

	var preferred []role
	if context.isAlone {
		preferred = append(preferred, roleGoods, roleUnlisted)
	}
	if precedesGoods || next.isUnknown() && p.canBe(roleGoods) {
		preferred = append(preferred, roleUnit)
	}
	if next.isUnknown() && !p.canBe(roleGoods, roleIntroducer) {
		preferred = append(preferred, roleUnlisted)
	}
	if context.followsItem || next.isEnglishGoods() {
		preferred = append(preferred, roleConjunction, roleLinker, roleModifier, roleIntroducer, roleDescriptor)
	}
	preferred = append(preferred, defaultRoleOrder...)
	return preferred[slices.IndexFunc(preferred, func(candidate role) bool { return p.canBe(candidate) })]
}
