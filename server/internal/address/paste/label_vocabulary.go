package paste

import "strings"

// Unless a comment says otherwise, a word here is a key as place.BuildKey returns it, so a phrase has no spaces.

type labelRule struct {
	field field
	// needsColon marks a label that is also a common word.
	needsColon bool
}

var labelRules = buildLabelRules(map[labelRule]string{
	{field: fieldName}: `ten hoten hovaten nguoinhan ngnhan nguoilienhe thongtinnguoinhan guicho goicho shipcho chuyencho
		name fullname firstname givenname contactname contactperson recipient receiver attn attention vorname zhd prenom destinataire
		氏名 名前 宛名 受取人 受取人名 收件人 收件者 收货人 收貨人 聯絡人 联系人 姓名 받는사람 받는분 받는이 받으시는분 수령인 수령자 수취인 수신인 이름 성명 성함`,
	{field: fieldName, needsColon: true}: `to cho nn nhan khach khachhang kh customer consignee empfanger an nom naam jmeno nama 名字`,

	{field: fieldSurname}:                   `lastname surname familyname nachname familienname`,
	{field: fieldSurname, needsColon: true}: `ho`,

	{field: fieldPhone}: `sdt dt so sodt dthoai dienthoai sodienthoai sophone sofone didong dd dtdd lienhe lienlac lh zalo viber whatsapp kakao
		phone phonenumber fone tel tell telephone mobile mob cell cellphone ph hp call contact
		telefon telefonnummer telnr rufnummer handy handynummer mobil mobilnummer festnetz portable telefoon
		電話 携帯 連絡先 手機 手机 电话 联系方式 전화 연락처 휴대폰 핸드폰`,
	{field: fieldPhone, needsColon: true}: `m t p number no`,

	{field: fieldStreet}: `diachi dc dchi guive guiden guitoi giaoden giaotoi shipto sendto deliverto address addr
		adresse lieferadresse lieferanschrift adres adresa alamat 住所 届け先 送り先 配送先 地址 住址 주소 배송지`,
	{field: fieldStreet, needsColon: true}: `add adress street duong tenduong sonha noinhan noio toanha building
		strasse anschrift adresszusatz 番地 建物名 宛先`,

	{field: fieldCity}:                   `thanhpho tp`,
	{field: fieldCity, needsColon: true}: `city town suburb stadt ort wohnort ville 市区町村 城市 도시`,

	{field: fieldRegion}:                   `bang tieubang tinh`,
	{field: fieldRegion, needsColon: true}: `state province prefecture region bundesland 都道府県`,

	{field: fieldPostcode}: `mabuudien mabuuchinh mabuucuc mabd mbd sobuudien buudien mazip mazipcode mavung
		zip zipcode postcode postalcode postal pc pcode plz postleitzahl codepostal psc 郵便番号 郵遞區號 邮编 邮政编码 우편번호`,
	{field: fieldPostcode, needsColon: true}: `code`,

	{field: fieldCountry}:                   `quocgia nuoc`,
	{field: fieldCountry, needsColon: true}: `country land pays 国 國家 국가`,

	{field: fieldRemark, needsColon: true}: `ghichu luuy note notes email mail fb facebook hang hanghoa noidung nguoigui sender from
		gionhan giogiao gionhanhang thoigian thoigiannhan mathongquan masothue cccd cmnd hochieu passport cannang
		tenchuong tentrenchuong tenfb tenzalo tenhang klingel gatecode doorcode buzzer hinweis 備考 備註 备注 메모 요청사항 통관번호 개인통관고유부호`,
})

func buildLabelRules(phrasesByRule map[labelRule]string) map[string]labelRule {
	rules := map[string]labelRule{}
	for rule, phrases := range phrasesByRule {
		for phrase := range strings.FieldsSeq(phrases) {
			rules[phrase] = rule
		}
	}
	return rules
}

// givenNameLabels also spell a name that can stand before a colon, as in "Lê Thị Hằng: 090…".
var givenNameLabels = newSet(`an duong hang ho nhan to`)

// labelModifiers can precede a label, as in "Delivery address" and "ご住所".
var labelModifiers = newSet(`thongtin delivery shipping mailing home full my meine
	ご お 詳細 详细 聯絡 連絡 联系 行動 寄送 配送 收件 收货 收貨 휴대 상세 도로명 배송`)

// labelQualifiers can follow a label, as in "SĐT người nhận".
var labelQualifiers = newSet(`nguoinhan ngnhan nhanhang giaohang lienhe lienlac cuthe chitiet daydu khach
	cuaem cuaminh cuatoi cuachi cuaanh cuano cuanguoinhan number no name phone address line sname saddress sphone
	nr hausnummer hausnr undhausnummer undnr 番号 號碼 号码 号 姓名 電話 电话 地址 번호`)

// labelConjunctions join two labels, as in "Tên + SĐT:".
var labelConjunctions = newSet(`/ + & ,`)

// labelLinkWords can follow a label as spelled here, and are names when they are capitalised.
var labelLinkWords = newSet(`là la is nhận`)
