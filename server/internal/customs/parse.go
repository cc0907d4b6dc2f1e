package customs

import (
	"cmp"
	"slices"

	"guixa/server/internal/api"
	"guixa/server/internal/text"
)

// mention is an item while its phrases are being collected.
type mention struct {
	item
	// head is the sense that named the item, or nil for an unknown item.
	head *sense
	// host is the item that a dependent probably describes.
	host *mention
	// start and end are the byte offsets of the name, and fullEnd is its end with the dependents.
	start, end, fullEnd int
	hasDependent        bool
	isUnlisted          bool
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
		if host := mentioned.host; host != nil {
			items[index].mergedName = text.CleanLine(source[host.start:host.fullEnd])
		}
		if mentioned.head == nil {
			items[index].minimum = consultantRule
		}
	}
	return items
}

func (l *listParser) parseClause(phrases []phrase) {
	countsTrail := hasTrailingCounts(phrases)
	if last := len(l.mentions) - 1; last >= 0 && phrases[0].role == roleIntroducer && !slices.ContainsFunc(phrases, phrase.isGoods) {
		l.current = cmp.Or(l.mentions[last].host, l.mentions[last]) // "áo len, màu rêu"
	}
	var context attachContext
	for index, p := range phrases {
		context.previous, context.next = getPhrase(phrases, index-1), getPhrase(phrases, index+1)
		context.opening = updateOpening(context.opening, context.previous)
		switch {
		case l.current != nil && (context.previous.role == roleIntroducer && isAttributeValue(p) || continuesModelCode(p, context.previous)):
			l.current.extend(p)
		case l.isBetweenItems() && p.isEnglishPremodifier(phrases[index+1:]):
			l.prefix = append(l.prefix, p)
		case p.startsItem():
			l.addNoun(p, context)
		case p.role == roleConjunction:
			l.endItem()
		case p.role == roleTrailingCount || p.role == roleCount && countsTrail:
			l.setLastQuantity(parseQuantity(p))
		case p.role == roleCount || p.role == roleNumber && context.next.startsItem() && !context.previous.isBrandName():
			l.pendingQuantity, l.hasDescription = parseQuantity(p), true
			l.keepPrefixModifiers()
		case p.isAttribute():
			l.addAttribute(p, phrases[index+1:])
		case p.role == roleNumber && l.current != nil:
			l.current.extend(p)
		case p.role == roleUnit && l.current == nil:
			l.prefix, l.hasDescription = append(l.prefix, p), true
		case p.role == roleFiller:
			l.keepPrefixModifiers()
		}
	}
	l.endItem()
}

func (p phrase) startsItem() bool {
	return p.role == roleGoods || p.role == roleUnlisted || p.role == roleUnknown
}

func (p phrase) isGoods() bool {
	return p.role == roleGoods
}

func (p phrase) isAttribute() bool {
	return slices.Contains([]role{roleModifier, roleDescriptor, roleIntroducer, roleSubject, roleOpener, roleFlavour}, p.role)
}

// isAttributeValue reports whether an introducer makes a plain value of p: "màu ngà" is a colour, but "loại fake" is counterfeit.
func isAttributeValue(p phrase) bool {
	return p.role == roleNumber || p.role == roleModifier && p.canBe(roleGoods)
}

// continuesModelCode reports whether p starts with a number inside a code such as "WH1000XM5", which is not a quantity.
func continuesModelCode(p, previous phrase) bool {
	return p.words[0].isNumber && !p.startsItem() && p.role != roleModifier &&
		previous.role == roleUnknown && previous.words[len(previous.words)-1].end == p.words[0].start
}

// updateOpening returns the construction that awaits a value after previous, given the one that did before it.
func updateOpening(opening role, previous phrase) role {
	switch {
	case previous.role == roleIntroducer || previous.role == roleSubject:
		return previous.role
	case previous.role == roleUnit && opening != roleOpener:
		return opening // "hình khẩu súng"
	case previous.canBe(roleOpener) && !previous.startsItem() && previous.role != roleLinker && previous.role != roleConjunction:
		return roleOpener
	case opening == roleOpener && (previous.role == roleFiller || previous.role == roleDescriptor):
		return opening // "for my little nephew"
	default:
		return ""
	}
}

func (l *listParser) isBetweenItems() bool {
	return l.current == nil || l.pendingQuantity > 0
}

// isEnglishPremodifier reports whether p is an unknown word or a flavour before an English noun, which is the head.
func (p phrase) isEnglishPremodifier(following []phrase) bool {
	noun := findNoun(following)
	if !noun.isGoods() || !noun.isEnglishGoods() && noun.words[0].isSyllable() {
		return false
	}
	if p.isGoods() {
		kind := noun.findGoodsSense().kind
		return p.canBe(roleFlavour) && p.isEnglishGoods() && kind.isConsumable() && kind != p.findGoodsSense().kind
	}
	isVietnamese := slices.ContainsFunc(p.words, word.hasDiacritics) && !p.isProperName()
	return p.role == roleUnknown && len(p.words) <= maxAttributeWordCount && !isVietnamese
}

// findNoun returns the first of phrases that is not an adjective or unknown, or the zero phrase.
func findNoun(phrases []phrase) phrase {
	return getPhrase(phrases, slices.IndexFunc(phrases, func(p phrase) bool {
		return p.role != roleDescriptor && p.role != roleModifier && p.role != roleUnknown
	}))
}

// addNoun starts an item with p, or attaches p to the current one.
func (l *listParser) addNoun(p phrase, context attachContext) {
	switch l.classifyNoun(p, context) {
	case attachmentNone:
		l.startItem(p)
	case attachmentDependent:
		l.addDependent(p)
	case attachmentDescription:
		if context.previous.role != roleFiller || l.current.head == nil {
			l.current.extend(p)
		}
	case attachmentComponent:
		l.current.extend(p)
		l.current.addGoods(p)
	case attachmentHead:
		modifierKinds := l.current.kinds
		l.current.head, l.current.kinds = p.findGoodsSense(), nil
		l.current.extend(p)
		l.current.addGoods(p)
		l.current.addKinds(modifierKinds...)
	}
	l.applyPrefix()
}

func (l *listParser) classifyNoun(p phrase, context attachContext) attachment {
	switch {
	case l.isBetweenItems():
		return attachmentNone
	case p.isGoods():
		return l.current.classifyGoods(p, context)
	default:
		return l.current.classifyUnknown(p, context)
	}
}

func (l *listParser) addDependent(p phrase) {
	l.current.hasDependent = true
	l.current.extend(p)
	if last := l.mentions[len(l.mentions)-1]; last.host == l.current && last.head == nil && !p.isGoods() {
		last.extend(p)
		return
	}
	dependent := newMention(p)
	dependent.host = l.current
	l.mentions = append(l.mentions, dependent)
}

// addAttribute attaches p to the current item or, where English puts it before its noun, to the next.
func (l *listParser) addAttribute(p phrase, following []phrase) {
	l.hasDescription = true
	noun := findNoun(following)
	precedesEnglishNoun := noun.isEnglishGoods() && !noun.canBe(roleUnit)
	if l.current == nil || precedesEnglishNoun && (l.pendingQuantity > 0 || l.current.head != nil && l.current.head.isEnglish) {
		l.prefix = append(l.prefix, p)
		return
	}
	l.current.extend(p)
	l.current.applyModifier(p)
	if last := l.mentions[len(l.mentions)-1]; last.host == l.current {
		last.applyModifier(p) // In "áo cho túi fake" it is not certain which of them is meant.
	}
}

func newMention(p phrase) *mention {
	created := &mention{start: p.words[0].start, isUnlisted: p.role == roleUnlisted, isTitleCase: len(p.words) > 1 && p.words[1].isCapitalized}
	created.extend(p)
	if p.isGoods() {
		created.head = p.findGoodsSense()
		created.addGoods(p)
	}
	return created
}

// addGoods adds every kind that p can name, as it can without diacritics, so that the strictest decides.
func (m *mention) addGoods(p phrase) {
	for _, s := range p.senses {
		if s.role == roleGoods {
			m.addKinds(s.kind)
		}
	}
	if p.isGuess {
		m.minimum = consultantRule
	}
}

func (l *listParser) startItem(p phrase) {
	l.current = newMention(p)
	l.current.quantity, l.pendingQuantity = l.pendingQuantity, 0
	l.mentions = append(l.mentions, l.current)
}

// keepPrefixModifiers drops the words before the next item, except those that change its kind, as in "fake 2 túi".
func (l *listParser) keepPrefixModifiers() {
	l.prefix = slices.DeleteFunc(l.prefix, func(p phrase) bool { return p.role != roleModifier })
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
		l.startItem(l.prefix[index])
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
	if len(l.mentions) > 0 {
		last := l.mentions[len(l.mentions)-1]
		counted := cmp.Or(last.host, last)
		counted.quantity = cmp.Or(counted.quantity, quantity)
	}
}

func (m *mention) extend(p phrase) {
	m.fullEnd = max(m.fullEnd, p.words[len(p.words)-1].end)
	if !m.hasDependent {
		m.end = m.fullEnd
	}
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
