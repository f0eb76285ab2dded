# Words that end a name and tell the type of the place, with their English form.
# A leading ~ keeps the Korean word in the romanized name: 공산성 is "Gongsanseong Fortress".
artifact:
  가사: Monk's Robe
  간찰: Letters
  감로도: Nectar Ritual Painting
  감로왕도: Nectar Ritual Painting
  경판: Printing Woodblocks
  고문서: Documents
  고문서류: Documents
  고서: Books
  괘불: Hanging Painting
  괘불도: Hanging Painting
  괘불탱: Hanging Painting
  교서: Royal Edict
  교지: Royal Edict
  금강경: Diamond Sutra
  금강반야바라밀경: Diamond Sutra
  금관: Gold Crown
  나한도: Arhat Painting
  녹권: Certificate
  능엄경: Surangama Sutra
  대방광불화엄경: Avatamsaka Sutra
  독성도: Hermit Sage Painting
  동종: Bronze Bell
  매병: Prunus Vase
  목판: Printing Woodblocks
  묘법연화경: Lotus Sutra
  묘지석: Epitaph Tablet
  문서: Documents
  문집: Collected Works
  방목: Examination Roster
  범종: Bronze Bell
  법화경: Lotus Sutra
  병풍: Folding Screen
  보살도: Bodhisattva Painting
  복식: Clothes
  복장: Relics
  복장물: Enshrined Relics
  복장유물: Enshrined Relics
  불감: Portable Shrine
  불단: Buddhist Altar
  불화: Buddhist Painting
  불회도: Buddha Assembly Painting
  사리장엄구: Reliquaries
  산신도: Mountain Spirit Painting
  산신탱: Mountain Spirit Painting
  서적: Books
  서첩: Album
  설법도: Preaching Painting
  수능엄경: Surangama Sutra
  수미단: Buddhist Altar
  시왕도: Ten Kings Painting
  신중도: Guardian Deities Painting
  신중탱: Guardian Deities Painting
  어진: Royal Portrait
  언해: Korean Translation
  여래도: Buddha Painting
  연적: Water Dropper
  영산회상도: Vulture Peak Assembly Painting
  영정: Portrait
  완문: Official Letter
  왕지: Royal Edict
  원고: Manuscript
  유묵: Calligraphy
  유물: Relics
  유물일괄: Relics
  유품: Belongings
  의복: Clothes
  일괄: Collection
  일괄유물: Relics
  일기: Diary
  전적: Books
  전적류: Books
  접시: Dish
  족보: Genealogy
  주전자: Ewer
  지석: Epitaph Tablet
  지장시왕도: Ksitigarbha and Ten Kings Painting
  진영: Portrait
  책판: Printing Woodblocks
  천룡도: Guardian Deities Painting
  초상: Portrait
  초상화: Portrait
  칠성도: Seven Stars Painting
  태극기: Taegeukgi Flag
  탱: Buddhist Painting
  탱화: Buddhist Painting
  판목: Printing Woodblocks
  편액: Signboard
  편지: Letters
  필적: Calligraphy
  항아리: Jar
  향로: Incense Burner
  향완: Incense Burner
  현왕도: Underworld King Painting
  현판: Signboard
  화첩: Album
  회도: Assembly Painting
  회상도: Assembly Painting
  후불도: Altar Painting
  후불탱: Altar Painting
beach:
  비치: Beach
  해변: Beach
  해수욕장: Beach
cave:
  동굴: Cave
  땅굴: Tunnel
  석굴: Grotto
church:
  감리교회: Methodist Church
  공소: Mission Chapel
  교회: Church
  교회당: Church
  대성당: Cathedral
  성공회성당: Anglican Church
  성당: Catholic Church
  수도원: Monastery
  순교성지: Martyrs' Shrine
  순교지: Martyrs' Shrine
  예배당: Church
  장로교회: Presbyterian Church
  주교좌성당: Cathedral
  천주교회: Catholic Church
coast:
  반도: Peninsula
  방파제: Breakwater
  부두: Wharf
  사구: Sand Dune
  선착장: Wharf
  포구: Port
  해안: Coast
  해안단구: Marine Terrace
confucian-school:
  대성전: Daeseongjeon Hall
  명륜당: Myeongnyundang Hall
  문묘: Confucian Shrine
  서당: Seodang Village School
  서원: Seowon Confucian Academy
  향교: Hyanggyo Confucian School
experience:
  공방: Workshop
  교육관: Education Center
  교육원: Education Center
  교육장: Experience Center
  낚시터: Fishing Site
  농원: Farm
  농장: Farm
  누리터: Activity Center
  다원: Tea Garden
  레일바이크: Rail Bike
  모노레일: Monorail
  모험관: Adventure Center
  목장: Ranch
  배움터: Learning Center
  브루어리: Brewery
  세트장: Filming Location
  안전관: Safety Center
  양조장: Brewery
  열차: Train
  염전: Salt Farm
  예절관: Etiquette Center
  와이너리: Winery
  유람선: Cruise
  잠수함: Submarine
  전수관: Training Center
  전수교육관: Training Center
  주조장: Brewery
  창작소: Studio
  체험: Experience
  체험관: Experience Center
  체험센터: Experience Center
  체험원: Experience Center
  체험장: Experience Center
  체험촌: Experience Center
  체험학습장: Experience Center
  촬영장: Filming Location
  촬영지: Filming Location
  케이블카: Cable Car
  코스터: Coaster
  크루즈: Cruise
  탐방원: Visitor Center
  팜: Farm
  학습관: Experience Center
  학습원: Experience Center
  학습장: Experience Center
forest:
  군락: Grove
  군락지: Grove
  나무군: Grove
  당숲: Sacred Grove
  대숲: Bamboo Forest
  동백숲: Camellia Forest
  방풍림: Windbreak Forest
  산림욕장: Forest Park
  삼림욕장: Forest Park
  상록수림: Evergreen Forest
  생태숲: Ecological Forest
  소나무림: Pine Forest
  솔밭: Pine Forest
  솔숲: Pine Forest
  송림: Pine Forest
  수림: Forest
  숲: Forest
  숲체원: Forest Center
  유아숲: Children's Forest
  의숲: Forest
  자생북한지: Northernmost Habitat
  자생지: Natural Habitat
  자연휴양림: Recreational Forest
  치유원: Healing Center
  치유의숲: Healing Forest
  포레스트: Forest
  해송림: Black Pine Forest
  휴양림: Recreational Forest
fortress:
  공심돈: Watchtower
  도성: ~ City Wall
  돈대: Dondae Fort
  목장성: Ranch Wall
  문학산성: Munhaksanseong Fortress
  병영성: Barracks Fortress
  보루: Fort
  산성: ~ Fortress
  산성지: ~ Fortress Site
  산성터: ~ Fortress Site
  성곽: Fortress Wall
  성벽: Fortress Wall
  성터: ~ Fortress Site
  왜성: Japanese Fortress
  읍성: Eupseong Walled Town
  읍성지: ~ Fortress Site
  진성: ~ Fortress
  진성지: ~ Fortress Site
  토성: Earthen Fortress
  포대: Battery
  환해장성: Hwanhaejangseong Coastal Wall
gallery:
  갤러리: Gallery
  공예관: Craft Gallery
  리움미술관: Leeum Museum of Art
  미술관: Art Museum
  아트뮤지엄: Art Museum
  아트스페이스: Art Space
  예술관: Art Hall
  화랑: Gallery
garden:
  가든: Garden
  꽃단지: Flower Field
  꽃밭: Flower Field
  녹차밭: Tea Field
  수목원: Arboretum
  식물관: Botanical House
  식물원: Botanical Garden
  야생초화원: Wildflower Garden
  야생화단지: Wildflower Garden
  야생화원: Wildflower Garden
  연꽃단지: Lotus Garden
  원림: Garden
  유채꽃밭: Canola Field
  유채밭: Canola Field
  의정원: Garden
  장미원: Rose Garden
  정원: Garden
  차밭: Tea Field
  창포원: Iris Garden
  청보리밭: Barley Field
  테마원: Theme Garden
  화목원: Botanical Garden
historic-house:
  가옥: House
  강학당: Lecture Hall
  고가: Historic House
  고가옥: Historic House
  고택: Historic House
  관사: Residence
  구택: Historic House
  까치구멍집: Kkachigumeongjip House
  너와집: Shingle-roofed House
  대종가: Head House
  댁: House
  도토마리집: Dotomarijip House
  별장: Villa
  사택: Residence
  상가주택: Shophouse
  생가: Birthplace
  생가지: Birthplace Site
  생가터: Birthplace Site
  서실: Study Hall
  서재: Study
  옛집: Historic House
  정사: Jeongsa Retreat
  종가: Head House
  종가집: Head House
  종택: Head House
  주택: House
  초가: Thatched House
  초가집: Thatched House
  초당: Cottage
  한옥: Hanok
historic-site:
  가마: Kiln
  가마터: Kiln Site
  감영: Provincial Office
  감영지: Provincial Office Site
  강당: Lecture Hall
  객사: Gaeksa Guesthouse
  건물지: Building Site
  격전지: Battlefield
  관아: Government Office
  관아문: Government Office Gate
  관아지: Government Office Site
  관천대: Observatory
  교사: School Building
  군사시설: Military Facility
  궁지: ~ Palace Site
  금강문: Geumgangmun Gate
  금융조합: Financial Cooperative
  급수탑: Water Tower
  기포지: Uprising Site
  남문: South Gate
  담장: Walls
  대첩지: Battlefield
  도요지: Kiln Site
  돌다리: Stone Bridge
  동굴진지: Military Tunnels
  동문: East Gate
  동헌: Dongheon Magistrate's Office
  목탑지: Wooden Pagoda Site
  별관: Annex
  봉수: Beacon
  봉수대: Beacon
  봉수대지: Beacon Site
  봉수지: Beacon Site
  봉수터: Beacon Site
  봉화대: Beacon
  북문: North Gate
  불이문: Burimun Gate
  빙고지: Ice House Site
  사고지: Royal Archive Site
  사무소: Office
  사적지: Historic Site
  사지: ~ Temple Site
  서문: West Gate
  서원지: Confucian Academy Site
  석교: Stone Bridge
  석빙고: Stone Ice House
  선사유적: Prehistoric Site
  선사유적지: Prehistoric Site
  성당지: Church Site
  성모성지: Marian Shrine
  성지: ~ Site
  수용소: Prison Camp
  순절지: Martyrdom Site
  승첩지: Battlefield
  아문: Government Office Gate
  연대: Beacon
  옹기가마: Kiln
  와요지: Tile Kiln Site
  요지: Kiln Site
  요지군: Kiln Sites
  우물: Well
  유배지: Exile Site
  유적: Historic Site
  유적군: Historic Sites
  유적지: Historic Site
  유지: Site
  유허: Historic Site
  유허지: Historic Site
  윤장대: Revolving Sutra Case
  읍치지: Town Site
  의거지: Uprising Site
  일주문: Iljumun Gate
  전승지: Battlefield
  전적지: Battlefield
  전투지: Battlefield
  절터: Temple Site
  주거지: Dwelling Site
  직봉: Beacon
  진지동굴: Military Tunnels
  집터: Dwelling Site
  천왕문: Cheonwangmun Gate
  탄생지: Birthplace
  탄요지: Charcoal Kiln Site
  터: Site
  토성지: Earthen Fortress Site
  패총: Shell Mound
  폐사지: Ruined Temple Site
  해탈문: Haetalmun Gate
  향교지: Confucian School Site
  형무소: Prison
  홍교: Arch Bridge
  홍예교: Arch Bridge
  홍예문: Arch Gate
  후원지: Rear Garden Site
hot-spring:
  스파: Spa
  온천: Hot Springs
  온천지구: Hot Spring Area
island:
  군도: Islands
  섬: ~ Island
lake:
  방죽: Pond
  연못: Pond
  저수지: Reservoir
  호수: Lake
landmark:
  광장: Square
  교량: Bridge
  구름다리: Suspension Bridge
  다리: Bridge
  대교: ~ Bridge
  댐: Dam
  동광장: East Square
  등대: Lighthouse
  발전소: Power Plant
  방조제: Seawall
  본관: Main Building
  부잔교: Floating Pier
  북광장: North Square
  분수: Fountain
  분수대: Fountain
  브리지: Bridge
  브릿지: Bridge
  빌딩: Building
  아치교: Arch Bridge
  양수발전소: Pumped-storage Power Plant
  조형물: Sculpture
  철교: Railway Bridge
  청사: Government Building
  출렁다리: Suspension Bridge
  타워: Tower
  터널: Tunnel
  폐역: Former Station
  풍력발전단지: Wind Farm
  현수교: Suspension Bridge
  흔들다리: Suspension Bridge
market:
  마켓: Market
  상가: Arcade
  수산시장: Fish Market
  시장: Market
  야시장: Night Market
  약령시: Herbal Medicine Market
  어시장: Fish Market
  오일장: Five-day Market
  장터: Market
monument:
  각석: Rock Inscription
  각석군: Rock Inscriptions
  각석문: Rock Inscription
  각자: Rock Inscription
  개건비: Reconstruction Stele
  거사비: Commemorative Stele
  공덕비: Commemorative Stele
  공신비: Meritorious Subject Stele
  공업탑: Industry Monument
  공적비: Commemorative Stele
  공적비군: Commemorative Steles
  국사비: Monk's Stele
  귀부: Tortoise Pedestal
  금표: Stone Marker
  기념비: Monument
  기념탑: Monument
  기사비: Record Stele
  기실비: Commemorative Stele
  기적비: Monument
  남근석: Phallic Stone
  노래비: Song Monument
  당간: Flagpole
  당간지주: Flagpole Supports
  대사비: Stele
  대첩비: Battle Monument
  돌거북: Stone Tortoise
  마애비: Rock Inscription
  만세비: Independence Rally Monument
  망향탑: Homesickness Monument
  매향비: Incense Burial Stele
  묘갈: Tombstone
  묘갈명비: Tombstone
  묘비: Tombstone
  묘비석: Tombstone
  묘정비: Commemorative Stele
  묘표: Tombstone
  방사탑: Bangsatap Cairn
  범자비: Sanskrit Stele
  복구비: Reconstruction Stele
  부도비: Stupa Stele
  불망비: Commemorative Stele
  비각: Stele Pavilion
  비갈: Tombstone
  비군: Steles
  비석: Stele
  비석군: Steles
  사각석등: Square Stone Lantern
  사적기비: Stele
  사적비: Stele
  삼강문: Commemorative Gate
  삼효려: Filial Piety Monument
  서원비: Confucian Academy Stele
  석각: Rock Inscription
  석교비: Stone Bridge Stele
  석당간: Stone Flagpole
  석등: Stone Lantern
  석비: Stele
  석비군: Steles
  석표: Stone Marker
  선돌: Standing Stone
  선사비: Monk's Stele
  선생비: Stele
  선정비: Commemorative Stele
  선정비군: Commemorative Steles
  세장지표: Burial Ground Marker
  송덕비: Commemorative Stele
  송덕비군: Commemorative Steles
  순명비: Memorial
  순수비: Boundary Stele
  순절비: Memorial
  승전비: Battle Monument
  시비: Poetry Stele
  시혜비: Commemorative Stele
  신도비: Memorial Stele
  신라비: Silla Stele
  신앙고백비: Confession of Faith Stele
  쌍효문: Filial Piety Monument
  쌍효자비: Filial Piety Monument
  암각: Rock Inscription
  암각기문: Rock Inscription
  암각명: Rock Inscription
  암각문: Rock Inscription
  암각서: Rock Inscription
  암각서군: Rock Inscriptions
  암각화: Petroglyphs
  암각화군: Petroglyphs
  어서각: Commemorative Pavilion
  열녀각: Faithful Wife Monument
  열녀문: Faithful Wife Monument
  열녀비: Faithful Wife Monument
  열려문: Faithful Wife Monument
  열부비: Faithful Wife Monument
  열행비: Faithful Wife Monument
  영세불망비: Commemorative Stele
  왕릉비: Royal Tomb Stele
  위령비: Memorial
  위령탑: Memorial
  유애비: Commemorative Stele
  유적비: Monument
  유지비: Monument
  유허비: Monument
  율사비: Monk's Stele
  의거비: Uprising Monument
  의거탑: Uprising Monument
  이정표석: Milestone
  입석: Standing Stone
  입석군: Standing Stones
  장군비: Stele
  전승비: Battle Monument
  전역비: Retirement Monument
  전적비: Battle Monument
  정려: Commemorative Gate
  정려각: Commemorative Gate
  정려문: Commemorative Gate
  정려비: Commemorative Stele
  정문: Commemorative Gate
  정충각: Loyal Subject Gate
  정충문: Loyal Subject Gate
  정효각: Filial Piety Monument
  제단비: Altar Stele
  제문비: Eulogy Stele
  중수비: Reconstruction Stele
  중창비: Reconstruction Stele
  지려: Commemorative Pavilion
  참전비: War Memorial
  창의비: Uprising Monument
  척경비: Boundary Stele
  척사윤음비: Royal Edict Stele
  척화비: Anti-appeasement Stele
  철비: Iron Stele
  청덕비: Commemorative Stele
  추모비: Monument
  축성비: Fortress Construction Stele
  충렬비: Memorial
  충렬탑: Memorial
  충신각: Loyal Subject Gate
  충신문: Loyal Subject Gate
  충열비: Memorial
  충혼비: Memorial
  충혼탑: Memorial
  충효각: Commemorative Pavilion
  충효문: Commemorative Gate
  탑비: Stele
  태실비: Placenta Chamber Stele
  파리장서비: Paris Petition Monument
  표석: Stone Marker
  하마비: Dismounting Stele
  항쟁비: Uprising Monument
  행적비: Commemorative Stele
  혁파비: Abolition Stele
  현충비: Memorial
  현충탑: Memorial
  홍문: Commemorative Gate
  효부각: Filial Piety Monument
  효부문: Filial Piety Monument
  효부비: Filial Piety Monument
  효열각: Filial Piety Monument
  효열문: Filial Piety Monument
  효열비: Filial Piety Monument
  효자각: Filial Piety Monument
  효자문: Filial Piety Monument
  효자비: Filial Piety Monument
  효제비: Filial Piety Monument
  효행비: Filial Piety Monument
mountain:
  고개: Pass
  분화구: Crater
  오름: Oreum Volcanic Cone
museum:
  곤충관: Insectarium
  곤충원: Insectarium
  과학관: Science Museum
  관찰원: Observation Center
  교사기념관: Teacher Memorial Hall
  국악관: Gugak Hall
  기념관: Memorial Hall
  기록관: Archives
  도자관: Ceramics Museum
  로봇관: Robot Hall
  모시관: Ramie Museum
  모자박물관: Hat Museum
  모형관: Replica Hall
  문학관: Literature Museum
  문화관: Culture Center
  물문화관: Water Culture Center
  뮤지엄: Museum
  뮤지움: Museum
  민속관: Folk Museum
  박물관: Museum
  발굴관: Excavation Hall
  보존관: Conservation Hall
  비전관: Vision Hall
  사료관: Heritage Museum
  생물자원관: Institute of Biological Resources
  생태관: Ecology Center
  선사관: Prehistory Museum
  선양관: Memorial Hall
  성문화박물관: Sex Culture Museum
  성보관: Buddhist Museum
  성보박물관: Buddhist Treasure Museum
  수도박물관: Waterworks Museum
  스토리관: Story Hall
  신발관: Footwear Museum
  역사관: History Museum
  영상관: Media Hall
  운하관: Canal Museum
  유물관: Heritage Museum
  음악관: Music Hall
  의학박물관: Medical Museum
  이야기관: Story Hall
  인도박물관: India Museum
  자료관: Archives
  전시관: Exhibition Hall
  전시실: Exhibition Hall
  전시장: Exhibition Hall
  전적기념관: Battle Memorial Hall
  조류관: Bird Museum
  지도박물관: Map Museum
  참전관: War Veterans Hall
  천문대: Astronomical Observatory
  테마관: Theme Hall
  통일관: Unification Hall
  항공관: Aviation Hall
  현대문학관: Modern Literature Museum
  홍보관: Information Hall
  화장박물관: Cosmetics Museum
pagoda:
  감로탑: Stupa
  국사탑: Monk's Stupa
  다층탑: Multi-story Pagoda
  대사탑: Monk's Stupa
  돌탑: Stone Cairn
  동부도: East Stupa
  모전석탑: Stone Brick Pagoda
  부도: Stupa
  부도군: Stupas
  부도탑: Stupa
  불사리탑: Buddha Relic Stupa
  사리탑: Stupa
  석탑: Stone Pagoda
  석탑재: Pagoda Stones
  선사탑: Monk's Stupa
  승탑: Stupa
  승탑군: Stupas
  전탑: Brick Pagoda
  청석탑: Slate Pagoda
palace:
  궁궐: Palace
  행궁: Haenggung Palace
park:
  공원: Park
  근린공원: Neighborhood Park
  놀이터: Playground
  대공원: Grand Park
  동산: Hill Park
  둔치: Riverside
  생태원: Ecology Park
  소공원: Park
  쉼터: Rest Area
  유원지: Recreation Area
  의공원: Park
  파크: Park
pavilion:
  누각: Pavilion
  망루: Watchtower
  목판각: Woodblock Repository
  문루: Gate Pavilion
  장판각: Woodblock Repository
  정자: Pavilion
  종각: Bell Pavilion
  판각: Woodblock Repository
  팔각정: Octagonal Pavilion
river:
  강변: Riverside
  나루: Ferry Landing
  나루터: Ferry Landing
  생태하천: Eco Stream
shrine:
  가묘: Family Shrine
  관왕묘: Gwanwangmyo Shrine
  국사당: Guksadang Shrine
  단군성전: Dangun Shrine
  단군전: Dangun Shrine
  단소: Memorial Altar
  당산: Guardian Shrine
  당집: Village Shrine
  망배단: Memorial Altar
  묘각: Shrine
  별묘: Shrine
  본향당: Village Shrine
  부군당: Village Shrine
  부조묘: Ancestral Shrine
  불천위사당: Ancestral Shrine
  사당: Shrine
  사우: Shrine
  사직단: Sajikdan Altar
  산령각: Mountain Spirit Shrine
  산신각: Mountain Spirit Shrine
  산신당: Mountain Spirit Shrine
  산제당: Mountain Spirit Shrine
  서낭당: Village Shrine
  성황당: Village Shrine
  신당: Shrine
  영당: Portrait Shrine
  영정각: Portrait Shrine
  와룡묘: Waryongmyo Shrine
  재각: Ritual House
  재사: Ritual House
  재실: Ritual House
  제각: Ritual House
  제단: Altar
  제당: Shrine
  제청: Ritual House
  착량묘: Changnyangmyo Shrine
  충렬사: Chungnyeolsa Shrine
  충무사: Chungmusa Shrine
  충민사: Chungminsa Shrine
  충의사: Chunguisa Shrine
  충장사: Chungjangsa Shrine
  충현사: Chunghyeonsa Shrine
sight:
  너덜: Scree
  바위: ~ Rock
  발자국: Footprints
  번식지: Breeding Ground
  베개용암: Pillow Lava
  서식지: Habitat
  습곡: Fold
  약수: Mineral Spring
  약수탕: Mineral Spring
  약수터: Mineral Spring
  역암: Conglomerate
  응회암: Tuff
  적벽: Jeokbyeok Cliff
  절벽: Cliff
  주상절리: Columnar Joints
  주상절리대: Columnar Joints
  천연보호구역: Nature Reserve
  퇴적층: Sediments
  편마암: Gneiss
  현무암: Basalt
  화강암: Granite
  화강편마암: Granite Gneiss
  화석: Fossil
  화석산지: Fossil Site
statue:
  관음보살상: Avalokitesvara Statue
  돌장승: Stone Guardian Post
  돌하르방: Dol Hareubang
  동상: Statue
  마애불: Rock-carved Buddha
  마애불상: Rock-carved Buddha
  마애석불: Rock-carved Buddha
  목불좌상: Wooden Seated Buddha
  미륵: Maitreya
  미륵불: Maitreya Buddha
  반가사유상: Pensive Statue
  반가상: Pensive Statue
  벅수: Stone Guardian Post
  보살상: Bodhisattva Statue
  불상: Buddha Statue
  불상군: Buddha Statues
  불입상: Standing Buddha
  불좌상: Seated Buddha
  사면석불: Four-sided Stone Buddha
  사천왕상: Four Guardian Kings
  삼세불상: Buddhas of Three Ages
  삼세불좌상: Seated Buddhas of Three Ages
  삼세여래좌상: Seated Buddhas of Three Ages
  삼존불: Buddha Triad
  삼존불상: Buddha Triad
  삼존상: Triad
  석보살: Stone Bodhisattva
  석불: Stone Buddha
  석불상: Stone Buddha
  석불입상: Stone Standing Buddha
  석불좌상: Stone Seated Buddha
  석상: Stone Statue
  석인상: Stone Statue
  석장승: Stone Guardian Post
  석조여래입상: Stone Standing Buddha
  석조여래좌상: Stone Seated Buddha
  선생상: Statue
  소녀상: Girl Statue
  여래상: Buddha Statue
  여래입상: Standing Buddha
  여래좌상: Seated Buddha
  연인상: Lovers Statue
  열사상: Patriot Statue
  인어상: Mermaid Statue
  입상: Standing Statue
  장군상: General Statue
  장승: Guardian Post
  좌상: Seated Statue
  지장삼존상: Ksitigarbha Triad
  철불좌상: Iron Seated Buddha
  추모상: Memorial Statue
  해녀상: Haenyeo Statue
  흉상: Bust
street:
  가는길: Way
  가로수길: Tree-lined Road
  거리: Street
  골목: Alley
  골목길: Alley
  관광특구: Special Tourist Zone
  관찰로: Observation Trail
  기찻길: Railway Walk
  길: ~ Walk
  꽃길: Flower Road
  나들길: Trail
  누리길: Trail
  도로: Road
  돌담길: Stone Wall Road
  둘레길: Trail
  로드: Road
  마실길: Trail
  먹거리촌: Food Village
  바닷길: Sea Road
  바람길: Wind Path
  벚꽃길: Cherry Blossom Road
  산책길: Trail
  산책로: Trail
  삼거리: Junction
  순례길: Pilgrimage Trail
  숲길: Forest Trail
  스트리트: Street
  옛길: Old Trail
  올레길: Olle Trail
  의거리: Street
  의길: Walk
  자락길: Foothill Trail
  저잣거리: Market Street
  철길: Railway Walk
  코스: Course
  탐방로: Trail
  트레일: Trail
  해안도로: Coastal Road
  해안로: Coastal Road
  황톳길: Red Clay Path
temple:
  관음전: Gwaneumjeon Hall
  극락보전: Geungnakbojeon Hall
  극락전: Geungnakjeon Hall
  나한전: Nahanjeon Hall
  내원궁: Naewongung Hall
  대광명전: Daegwangmyeongjeon Hall
  대광보전: Daegwangbojeon Hall
  대광전: Daegwangjeon Hall
  대웅보전: Daeungbojeon Hall
  대웅전: Daeungjeon Hall
  대적광전: Daejeokgwangjeon Hall
  명부전: Myeongbujeon Hall
  문수전: Munsujeon Hall
  미륵전: Mireukjeon Hall
  보광전: Bogwangjeon Hall
  비로전: Birojeon Hall
  사찰: Temple
  삼성각: Samseonggak Hall
  선원: Seon Center
  설선당: Seolseondang Hall
  심검당: Simgeomdang Hall
  약사전: Yaksajeon Hall
  영산전: Yeongsanjeon Hall
  요사: Monks' Quarters
  원통보전: Wontongbojeon Hall
  원통전: Wontongjeon Hall
  유리보전: Yuribojeon Hall
  응진당: Eungjindang Hall
  응진전: Eungjinjeon Hall
  적광전: Jeokgwangjeon Hall
  조사당: Josadang Hall
  천불전: Cheonbuljeon Hall
  칠성각: Chilseonggak Hall
  큰법당: Main Dharma Hall
  팔상전: Palsangjeon Hall
  포교당: Mission Temple
theater:
  공연장: Performance Hall
  국악당: Gugak Center
  국악원: Gugak Center
  극장: Theater
  대극장: Grand Theater
  문예회관: Arts Center
  소극장: Little Theater
  시어터: Theater
  씨어터: Theater
  아트센터: Arts Center
  아트홀: Art Hall
  예술의전당: Arts Center
  예술회관: Arts Center
  음악당: Concert Hall
  콘서트홀: Concert Hall
theme-park:
  놀이공원: Amusement Park
  놀이동산: Amusement Park
  동물원: Zoo
  랜드: Land
  수족관: Aquarium
  씨월드: Sea World
  아쿠아리움: Aquarium
  워터파크: Water Park
  원더랜드: Wonderland
  월드: World
  잡월드: Job World
  테마파크: Theme Park
tomb:
  고분: Ancient Tomb
  고분군: Ancient Tombs
  고인돌: Dolmen
  고인돌군: Dolmens
  묘: Tomb
  묘군: Tombs
  묘소: Tomb
  묘역: Tombs
  묘원: Cemetery
  묘지: Cemetery
  무덤: Tomb
  방묘: Square Tomb
  분묘: Tomb
  분묘군: Tombs
  석곽묘: Stone-lined Tomb
  석실묘: Stone Chamber Tomb
  석실분: Stone Chamber Tomb
  수중릉: Underwater Tomb
  쌍묘: Twin Tombs
  쌍무덤: Twin Tombs
  왕릉: Royal Tomb
  왕릉원: Royal Tombs
  의묘: Tomb
  의병총: Righteous Army Tomb
  의총: Patriots' Tomb
  장고분: Keyhole Tomb
  적석총: Stone Mound Tomb
  지석묘: Dolmen
  지석묘군: Dolmens
  태실: Placenta Chamber
  현충원: National Cemetery
  호국원: National Cemetery
tree:
  갈참나무: Oak Tree
  감나무: Persimmon Tree
  고욤나무: Date Plum Tree
  곰솔: Black Pine
  굴참나무: Oak Tree
  귤나무: Tangerine Tree
  나무: Tree
  노거수: Old Tree
  녹나무: Camphor Tree
  느릅나무: Elm
  느티나무: Zelkova Tree
  단풍나무: Maple Tree
  당산나무: Guardian Tree
  당산목: Guardian Tree
  대나무: Bamboo
  동백나무: Camellia
  떡버들: Willow
  모감주나무: Goldenrain Tree
  모과나무: Quince Tree
  무환자나무: Soapberry Tree
  미루나무: Poplar
  반송: Multi-stem Pine
  밤나무: Chestnut Tree
  배나무: Pear Tree
  배롱나무: Crape Myrtle
  백송: Lacebark Pine
  버드나무: Willow
  벚나무: Cherry Tree
  보호수: Old Tree
  비자나무: Nutmeg Yew
  뽕나무: Mulberry Tree
  상수리나무: Oak Tree
  서어나무: Hornbeam
  소나무: Pine Tree
  소사나무: Hornbeam
  왕버드나무: Willow
  왕버드나무군: Willow Grove
  왕버들: Willow
  왕벚나무: Cherry Tree
  은행나무: Ginkgo Tree
  이팝나무: Fringe Tree
  자작나무: Birch
  잣나무: Korean Pine
  전나무: Fir
  조록나무: Isu Tree
  조팝나무: Spirea
  졸참나무: Oak Tree
  차나무: Tea Plant
  참나무: Oak Tree
  측백나무: Arborvitae
  탱자나무: Trifoliate Orange Tree
  털왕버들: Willow
  팽나무: Hackberry Tree
  편백나무: Cypress
  푸조나무: Muku Tree
  향나무: Juniper Tree
  호랑가시나무: Holly
  회나무: Pagoda Tree
  회화나무: Pagoda Tree
  후박나무: Machilus Tree
valley:
  계곡: Valley
  구곡: Gugok Valley
  협곡: Gorge
viewpoint:
  스카이워크: Skywalk
  언덕: Hill
  의언덕: Hill
  전망관람대: Observatory
  전망대: Observatory
  전망타워: Observation Tower
village:
  공예촌: Craft Village
  도예촌: Pottery Village
  마을: Village
  문학촌: Literature Village
  문화촌: Culture Village
  민속촌: Folk Village
  보부상촌: Peddlers' Village
  빌리지: Village
  생활촌: Living Village
  슬로시티: Slow City
  역사촌: History Village
  예술촌: Art Village
  장승촌: Guardian Post Village
  창작촌: Artists' Village
  테마촌: Theme Village
  한방촌: Herbal Medicine Village
  한옥촌: Hanok Village
waterfall:
  폭포: Falls
wetland:
  갈대밭: Reed Field
  갯벌: Tidal Flat
  늪: ~ Wetland
  도래지: Sanctuary
  습지: Wetland
  습지원: Wetland Park
