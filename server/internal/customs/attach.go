package customs

import (
	"slices"

	"guixa/server/internal/api"
)

// attachment is how a phrase relates to the item before it.
type attachment int

const (
	// attachmentNone starts a new item.
	attachmentNone attachment = iota
	// attachmentDependent probably describes the item. It is reported as an item only if its own verdict is stricter.
	attachmentDependent
	// attachmentDescription only extends the name of the item.
	attachmentDescription
	// attachmentComponent extends the name and adds its kinds to the item.
	attachmentComponent
	// attachmentHead is a component that ends an English compound, and so says what the item is: "dress shoes".
	attachmentHead
)

// maxAttributeWordCount bounds the unknown words that can pass as a brand, a variety or an attribute of any item.
const maxAttributeWordCount = 4

// attachContext is what surrounds a phrase in its clause.
type attachContext struct {
	previous, next phrase
	// opening is the role of the introducer, opener or subject marker that still awaits its value, or "".
	opening role
}

// classifyGoods returns how the goods phrase p relates to m.
func (m *mention) classifyGoods(p phrase, context attachContext) attachment {
	goods := p.findGoodsSense()
	if m.head == nil {
		// In "máy sấy quần áo" the clothes only say what the machine is for.
		if m.isUnlisted && context.previous.role != roleFiller && context.previous.role != roleLinker {
			return attachmentDependent
		}
		return attachmentNone
	}
	isFood := goods.kind.category == api.CategoryFood
	isFlavour := p.canBe(roleFlavour) && m.head.kind.isConsumable() && context.previous.role != roleUnit
	switch {
	case context.opening == roleSubject && m.head.kind.canBePrinted(),
		isFood && (context.opening == roleSubject || context.opening == roleIntroducer),
		isFlavour && (context.previous.role == roleOpener || m.head.takesVariety && min(len(m.head.words), len(p.words)) == 1):
		return attachmentDescription
	case m.head.isEnglish && !m.head.isPlural && goods.isEnglish && context.previous.isGoods() && !p.canBe(roleUnit):
		return attachmentHead
	case m.hasComponent(goods, context.previous):
		return attachmentComponent
	case isFlavour && goods.kind != m.head.kind && (len(p.words) == 1 || context.previous.role == roleLinker || m.head.kind.category != api.CategoryFood),
		context.previous.canBe(roleOpener) && context.previous.role != roleDescriptor,
		context.opening == roleSubject || context.opening == roleOpener && goods.isEnglish && m.head.isEnglish,
		p.isGuess && len(p.words) == 1,
		p.canBe(roleUnit) && goods.kind.category != m.head.kind.category,
		len(p.words) == 1 && !p.isSpelledAs(goods) && (context.previous.role == roleUnknown || context.next.role == roleUnknown):
		return attachmentDependent
	default:
		return attachmentNone
	}
}

// hasComponent reports whether goods are an ingredient of m ("mì có thịt") or name it again ("thuốc Panadol").
func (m *mention) hasComponent(goods *sense, previous phrase) bool {
	head := m.head
	if head.kind.category != goods.kind.category {
		return false
	}
	if previous.role == roleLinker {
		return goods.kind.category == api.CategoryFood || goods.kind.category == api.CategoryMedicine
	}
	if head.takesVariety && len(head.words) == 1 && previous.role == roleGoods && (head.kind.category == api.CategoryFood || head.kind == goods.kind) {
		return true // "khô cá đù", "album hình cưới"
	}
	isSecondName := head.isProductName != goods.isProductName || goods.isEnglish != head.isEnglish
	isMedicineName := goods.kind.category == api.CategoryMedicine && (head.takesVariety || head.isProductName != goods.isProductName)
	return isSecondName && (goods.kind == head.kind || isMedicineName)
}

// classifyUnknown returns how the unknown or unlisted phrase p relates to m.
func (m *mention) classifyUnknown(p phrase, context attachContext) attachment {
	isCompoundNoun := p.role == roleUnlisted && len(p.words) > 1
	isShort := len(p.words) <= maxAttributeWordCount
	switch {
	case isShort && (context.opening == roleIntroducer || context.opening == roleSubject):
		return attachmentDescription
	case m.head == nil && (!isCompoundNoun || context.previous.startsItem() || context.opening != ""):
		return attachmentDescription
	case isCompoundNoun && context.opening == "" && context.previous.role != roleGoods:
		return attachmentNone
	case m.head != nil && isShort && m.isDescribedBy(p, context):
		return attachmentDescription
	default:
		return attachmentDependent
	}
}

// isDescribedBy reports whether the construction shows that p is not an item, so that it may follow allowed goods too.
func (m *mention) isDescribedBy(p phrase, context attachContext) bool {
	if p.role == roleUnlisted {
		return context.opening == roleOpener && len(p.words) == 1 && context.next.role != roleUnknown
	}
	if context.opening == roleOpener {
		return true
	}
	if context.previous.role == roleUnit || context.previous.role == roleLinker {
		return false
	}
	isForeign := !slices.ContainsFunc(p.words, word.hasDiacritics) && !p.words[0].isSyllable()
	isBrand := isForeign && (m.head.kind.isSoldByBrand() || context.previous.isBrandName())
	// The common one-syllable nouns are listed, so an unknown one is a part of a longer word.
	isFragment := len(p.words) == 1 && p.words[0].isSyllable() && context.next.role != roleUnlisted
	return m.head.takesVariety || isBrand || isFragment || p.isProperName() && !m.isTitleCase
}

func (p phrase) isBrandName() bool {
	return slices.ContainsFunc(p.senses, func(s *sense) bool { return s.isBrand || s.isProductName })
}

// isProperName reports whether each word of p starts with a capital.
func (p phrase) isProperName() bool {
	return !slices.ContainsFunc(p.words, func(w word) bool { return !w.isCapitalized })
}

func (k *itemKind) isConsumable() bool {
	return slices.Contains([]api.Category{api.CategoryFood, api.CategoryLiquids, api.CategoryCosmetics, api.CategoryMedicine}, k.category)
}

// canBePrinted reports whether a picture or a topic is only ink on the item. A toy in the shape of a gun is a replica.
func (k *itemKind) canBePrinted() bool {
	return k.category == api.CategoryClothing || k.category == api.CategoryDocuments || k.id == "phone_accessory"
}

func (k *itemKind) isSoldByBrand() bool {
	return k.category == api.CategoryCosmetics || k.category == api.CategoryElectronics || k.id == "shoes_bags"
}
