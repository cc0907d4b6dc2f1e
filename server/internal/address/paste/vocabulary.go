package paste

import (
	"slices"
	"strings"
)

// Unless a comment says otherwise, a word here is a key as place.BuildKey returns it, so a phrase has no spaces.

func newSet(words string) map[string]bool {
	set := map[string]bool{}
	for word := range strings.FieldsSeq(words) {
		set[word] = true
	}
	return set
}

// chatWords are spelled in lower case with their accents, which tell them from names.
var chatWords = newSet(`ơi oi nhé nhe nhá nhen nghen nè ạ giúp giup giùm gium dùm gửi gui gởi shop ship chào xin dạ alo ok cảm cám ơn
	chị em mình này đây là của ở với được nhận địa chỉ giao hàng thông muốn hello hi hey thanks thank tks please pls send here this
	hallo danke bitte bonjour merci`)

// lowerCaseChatWords are chat as spelled here, and parts of names when they are capitalised.
var lowerCaseChatWords = newSet(`nha cho chi anh ban bạn bên ben đi về qua sang tới đến tại nay is my it you to
	thùng gói kiện đồ hộp cái món quà đơn một mấy ít`)

// countryPrepositions introduce a country in a sentence, as in "gửi đi Mỹ".
var countryPrepositions = newSet(`o ben di ve qua sang toi den tai to in`)

// titles precede a name. They are spelled in lower case with their accents.
var titles = newSet(`anh chị chi em cô chú bác ông bà dì cậu bạn cháu`)

// honorifics follow a name.
var honorifics = newSet(`様 さま さん 殿 님 귀하 先生 小姐 女士 收 先生收 小姐收`)

// surnames include the middle names and titles that mark a name as clearly.
var surnames = newSet(`nguyen tran le pham hoang huynh phan vu vo dang bui do ho ngo duong ly dinh doan truong trinh dao mai luong
	lam cao ta luu ha thai chau quach phung vuong kieu la to trieu diep lai chu mac nong nghiem thach luc tong khuc thi van
	kim lee choi jung kang yoon chen lin wang huang zhang liu wu yang chang wong chan lim
	sato suzuki tanaka takahashi watanabe nakamura yamamoto kobayashi mr mrs ms mme frau herr`)

// streetTypes follow a street's name.
var streetTypes = newSet(`st street ave avenue av rd road blvd boulevard dr drive ln lane ct court way pl place pkwy parkway hwy highway
	cir circle ter terrace tce cres crescent pde parade close trl trail sq square loop
	strasse str landstrasse landstr allee weg platz damm ring gasse ufer chaussee ro daero gil 路 街 道 通 巷 로 길`)

// streetEndings end a street's name that is written as one word.
var streetEndings = strings.Fields(`strasse str allee weg platz damm gasse ufer straat laan gracht`)

// streetPrefixes start the name of a German street, as in "An der Alster".
var streetPrefixes = newSet(`am im zum zur ander anden aufdem aufder inder unterden alte alter neue grosse kleine`)

// unitWords precede the number of a house or a part of one.
var unitWords = newSet(`apt apartment unit suite ste flat room rm floor level lot box no nr blk block bldg building villa sec section
	alley phong tang`)

// areaWords are in the names of buildings, districts and streets, and not in those of people.
var areaWords = newSet(`rue jalan soi heights mansion tower plaza residence house haitsu corpo center centre village estate
	district dist county township ward chome ku gu shi si gun eup myeon phuong`)

// cjkCounters follow the number of a house, a floor or a room.
var cjkCounters = newSet(`号 號 番 楼 樓 室 巷 弄 호 동 층`)

// cjkBuildingWords are parts of the names of buildings and companies.
var cjkBuildingWords = strings.Fields(`ビル マンション ハイツ ハイム コーポ アパート メゾン ハウス レジデンス パレス 団地 会社 丁目 公司 大樓 大厦 宿舍
	아파트 빌라 빌딩 오피스텔 타워 기숙사 원룸`)

// cjkAreaEndings end the name of a district, a street or a building, and rarely that of a person.
var cjkAreaEndings = newSet(`区 區 市 町 郡 鄉 鎮 里 路 街 巷 段 館 荘 寮 棟 구 동 로 길 읍 면 리`)

// citySuffixes are the administrative ranks that follow a city's name in East Asia.
var citySuffixes = newSet(`shi ku machi cho mura si gun city district dist township 市 区 區 町 村 鎮 鄉 시 군`)

// regionSuffixes are the ranks of regions in Japan and Korea.
var regionSuffixes = newSet(`ken fu to do`)

// joinedCitySuffixes are those that people also write in one word with the name.
var joinedCitySuffixes = strings.Fields(`shi ku si`)

// Countries by how their addresses are written.
var (
	eastAsianCountries        = newSet(`CN JP KR TW`)
	houseNumberFirstCountries = newSet(`AU CA FR GB HK IN MY NZ PH SG TH US VN`)
	postcodeFirstCountries    = newSet(`CZ DE FR MY NL`)
	// In municipalityCountries a city that is also a region is the city of its districts too.
	municipalityCountries  = newSet(`AE CN DE KR TH TW VN`)
	noTrunkPrefixCountries = newSet(`CA CN CZ HK IN SG US`)
)

func isStreetWord(key string) bool {
	return streetTypes[key] || slices.ContainsFunc(streetEndings, func(ending string) bool { return strings.HasSuffix(key, ending) })
}

func isAddressWord(key string) bool {
	return isStreetWord(key) || unitWords[key] || areaWords[key]
}

// ambiguousNames also spell a label, a chat word or an address word. They are in lower case with their accents.
var ambiguousNames = newSet(`phong phương phượng phuong tăng tang ward sĩ si nở so sơ thông được dạ em hàng giao cảm chi anh nha ban sang
	tỉnh tình tĩnh tinh bằng băng bang`)
