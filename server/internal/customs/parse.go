package customs

import (
	"slices"

	"guixa/server/internal/api"
	"guixa/server/internal/text"
)

// maxAttributeWordCount bounds the unknown words that can pass as a brand, a variety or an attribute of an item.
const maxAttributeWordCount = 3

// mention is an item while its phrases are being collected.
type mention struct {
	item
	// head is the sense that named the item, or nil for an unknown item.
	head *sense
	// start and end are the byte offsets of the name.
	start, end int
	// isTitleCase is true when the sender capitalises common nouns, so that a capital does not mark a proper name.
	isTitleCase bool
}

// listParser groups phrases into items.
type listParser struct {
	mentions []*mention
	// current is the item that the next phrases may describe, or nil after a separator.
	current *mention
	// prefix and pendingQuantity belong to the next item.
	prefix          []phrase
	pendingQuantity int
	// hasDescription is true once the text has said anything about goods.
	hasDescription bool
}

// parseItems returns the items that a typed list names. Words that it cannot account for become an unknown item.
func parseItems(description string) []item {
	source := text.Clean(description)
	var parser listParser
	for _, words := range splitClauses(source) {
		phrases := segmentClause(words)
		resolveRoles(phrases)
		parser.parseClause(phrases)
	}
	if len(parser.mentions) == 0 && parser.hasDescription {
		parser.mentions = []*mention{{end: len(source)}}
	}

	items := make([]item, len(parser.mentions))
	for index, mentioned := range parser.mentions {
		items[index] = mentioned.item
		items[index].name = text.CleanLine(source[mentioned.start:mentioned.end])
		items[index].category = api.CategoryOther
		if len(mentioned.kinds) > 0 {
			items[index].category = mentioned.kinds[0].category
		}
		if mentioned.head == nil {
			items[index].minimum = consultantRule
		}
	}
	return items
}

func (l *listParser) parseClause(phrases []phrase) {
	countsTrail := hasTrailingCounts(phrases)
	for index, p := range phrases {
		previous, next := getPhrase(phrases, index-1), getPhrase(phrases, index+1)
		switch {
		case l.current != nil && previous.role == roleIntroducer && isAttributeValue(p):
			l.current.extend(p)
		case p.role == roleGoods:
			l.addGoods(p, previous)
		case p.role == roleUnknown || p.role == roleUnlisted:
			l.addUnknown(p, previous, next)
		case p.role == roleConjunction:
			l.endItem()
		case p.role == roleTrailingCount || p.role == roleCount && countsTrail:
			l.setLastQuantity(parseQuantity(p))
		case p.role == roleCount || p.role == roleNumber && next.startsItem():
			l.pendingQuantity, l.prefix = parseQuantity(p), nil
		case p.role == roleModifier || p.role == roleDescriptor || p.role == roleIntroducer:
			l.addAttribute(p, phrases[index+1:])
		case p.role == roleNumber && l.current != nil:
			l.current.extend(p)
		case p.role == roleUnit && l.current == nil:
			l.prefix, l.hasDescription = append(l.prefix, p), true
		case p.role == roleFiller:
			l.prefix = slices.DeleteFunc(l.prefix, func(p phrase) bool { return p.role != roleModifier })
		}
	}
	l.endItem()
}

func (p phrase) startsItem() bool {
	return p.role == roleGoods || p.role == roleUnlisted || p.role == roleUnknown
}

// isAttributeValue reports whether p can be the colour, flavour or brand that an introducer announces.
func isAttributeValue(p phrase) bool {
	switch p.role {
	case roleGoods:
		return p.findSense(roleGoods).kind.category == api.CategoryFood
	case roleUnknown, roleUnlisted, roleNumber, roleUnit:
		return len(p.words) <= maxAttributeWordCount
	case roleModifier:
		return p.canBe(roleGoods) // "màu ngà" is a colour, but "loại fake" is still counterfeit.
	default:
		return false
	}
}

func (l *listParser) addGoods(p, previous phrase) {
	head := p.findSense(roleGoods)
	if l.current == nil || l.pendingQuantity > 0 || !l.current.isContinuedBy(head, previous) {
		l.startItem(p, head)
	}
	l.current.extend(p)
	// Without diacritics a phrase can name several kinds. All apply, so that the strictest decides.
	for _, s := range p.senses {
		if s.role == roleGoods {
			l.current.addKinds(s.kind)
		}
	}
	l.applyPrefix()
}

// isContinuedBy reports whether goods are an ingredient of m ("mì có thịt") or name it again ("thuốc Panadol").
func (m *mention) isContinuedBy(goods *sense, previous phrase) bool {
	if m.head == nil || m.head.kind.category != goods.kind.category {
		return false
	}
	if previous.role == roleLinker {
		return goods.kind.category == api.CategoryFood || goods.kind.category == api.CategoryMedicine
	}
	if m.head.isProductName {
		return goods.isEnglish && goods.kind == m.head.kind
	}
	isSecondName := goods.isProductName || goods.isEnglish && !m.head.isEnglish
	return isSecondName && (goods.kind == m.head.kind || m.head.takesVariety && goods.kind.category == api.CategoryMedicine)
}

func (l *listParser) addUnknown(p, previous, next phrase) {
	switch {
	case p.role == roleUnknown && p.isProperName() && next.role == roleGoods && next.isEnglishGoods() && l.current == nil:
		l.prefix = append(l.prefix, p)
	case l.current != nil && l.pendingQuantity == 0 && l.current.absorbsUnknown(p, previous, next):
		if previous.role != roleFiller || l.current.head == nil {
			l.current.extend(p)
		}
	default:
		l.startItem(p, nil)
		l.applyPrefix()
	}
}

// absorbsUnknown reports whether p continues an unknown item, or is the variety, model or proper name of a known one.
func (m *mention) absorbsUnknown(p, previous, next phrase) bool {
	if m.head == nil {
		return p.role == roleUnknown || previous.startsItem() && len(p.words) == 1
	}
	if p.role == roleUnlisted || len(p.words) > maxAttributeWordCount || previous.role == roleUnit || previous.role == roleLinker {
		return false
	}
	isVariety := m.head.takesVariety && previous.role != roleFiller && previous.role != roleMeasure
	isModel := previous.isBrandName() && (next.role == roleNumber || len(p.words) == 1 && !p.words[0].hasDiacritics())
	return isVariety || isModel || p.isProperName() && !m.isTitleCase
}

func (p phrase) isBrandName() bool {
	return slices.ContainsFunc(p.senses, func(s *sense) bool { return s.isBrand || s.isProductName })
}

// isProperName reports whether each word of p starts with a capital.
func (p phrase) isProperName() bool {
	return len(p.words) <= maxAttributeWordCount && !slices.ContainsFunc(p.words, func(w word) bool { return !w.isCapitalized })
}

// addAttribute attaches p to the current item or, where English puts it before its noun, to the next.
func (l *listParser) addAttribute(p phrase, following []phrase) {
	l.hasDescription = true
	nounIndex := slices.IndexFunc(following, func(p phrase) bool { return p.role != roleDescriptor && p.role != roleModifier })
	precedesEnglishNoun := getPhrase(following, nounIndex).isEnglishGoods()
	if l.current == nil || precedesEnglishNoun && (l.pendingQuantity > 0 || l.current.head != nil && l.current.head.isEnglish) {
		l.prefix = append(l.prefix, p)
		return
	}
	l.current.extend(p)
	l.current.applyModifier(p)
}

func (l *listParser) startItem(p phrase, head *sense) {
	l.current = &mention{head: head, start: p.words[0].start, isTitleCase: len(p.words) > 1 && p.words[1].isCapitalized}
	l.current.extend(p)
	l.current.quantity, l.pendingQuantity = l.pendingQuantity, 0
	l.mentions = append(l.mentions, l.current)
}

func (l *listParser) applyPrefix() {
	for _, p := range l.prefix {
		l.current.start = min(l.current.start, p.words[0].start)
		l.current.extend(p)
		l.current.applyModifier(p)
	}
	l.prefix = nil
}

// endItem handles a separator. A modifier that found no item, such as "hàng fake", becomes an item itself.
func (l *listParser) endItem() {
	if index := slices.IndexFunc(l.prefix, phrase.addsKind); index >= 0 {
		l.startItem(l.prefix[index], nil)
		l.applyPrefix()
	}
	l.setLastQuantity(l.pendingQuantity)
	l.current, l.prefix, l.pendingQuantity = nil, nil, 0
}

func (p phrase) addsKind() bool {
	return p.role == roleModifier && slices.ContainsFunc(p.senses, func(s *sense) bool {
		return s.role == roleModifier && s.replacedKind == nil
	})
}

func (l *listParser) setLastQuantity(quantity int) {
	if last := len(l.mentions) - 1; last >= 0 && l.mentions[last].quantity == 0 {
		l.mentions[last].quantity = quantity
	}
}

func (m *mention) extend(p phrase) {
	m.end = max(m.end, p.words[len(p.words)-1].end)
}

func (m *mention) applyModifier(p phrase) {
	for _, s := range p.senses {
		if p.role != roleModifier || s.role != roleModifier {
			continue
		}
		if s.replacedKind == nil {
			m.addKinds(s.kind)
		} else if index := slices.Index(m.kinds, s.replacedKind); index >= 0 {
			m.kinds[index] = s.kind
		}
	}
}
