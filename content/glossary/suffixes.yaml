# Meanings of the last syllable of a name. The last character of the Hanja name decides; otherwise the
# publisher's category and the keywords in the description do. Without evidence, `defaultFor` says
# whether a heritage site, or any other place, takes the meaning.
- suffixes: [사]
  placeType: temple
  english: Temple
  hanja: 寺
  keywords: [사찰, 조계종, 태고종, 대웅전, 창건, 스님, 법당, 불교, 절이, 도량]
  defaultFor: [other]
- suffixes: [사]
  placeType: shrine
  english: Shrine
  hanja: 祠
  keywords: [사당, 위패, 배향, 제향, 향사, 사우, 제사, 영정, 추모]
- suffixes: [암]
  placeType: temple
  english: Hermitage
  hanja: 庵菴
  keywords: [암자, 사찰, 조계종, 창건, 스님, 법당, 불교]
- suffixes: [암]
  placeType: sight
  english: Rock
  hanja: 巖岩
  keywords: [바위, 기암, 암석]
- suffixes: [궁]
  placeType: palace
  english: Palace
  hanja: 宮
  keywords: [궁궐, 별궁, 행궁]
- suffixes: [정, 루]
  placeType: pavilion
  english: Pavilion
  hanja: 亭樓
  keywords: [정자, 누각, 누정, 팔작지붕]
  defaultFor: [heritage, other]
- suffixes: [정]
  placeType: historic-site
  english: Well
  hanja: 井
  keywords: [우물]
- suffixes: [각]
  placeType: pavilion
  english: Pavilion
  hanja: 閣
  keywords: [누각, 정자, 팔작지붕, 맞배지붕, 비각]
  defaultFor: [heritage]
- suffixes: [재]
  placeType: shrine
  english: Ritual House
  keywords: [재실, 제사, 재사, 제실, 추모, 묘제, 제향, 문중]
- suffixes: [재]
  placeType: historic-house
  english: House
  hanja: 齋
  keywords: [서재, 학문, 강학, 후학, 가옥, 서당, 건물]
  defaultFor: [heritage]
- suffixes: [재, 령, 치]
  placeType: mountain
  english: Pass
  hanja: 嶺峙
  keywords: [고개, 고갯길]
- suffixes: [당, 헌]
  placeType: historic-house
  english: House
  hanja: 堂軒
  keywords: [가옥, 사랑채, 안채, 별당, 고택, 종택, 살림집]
- suffixes: [당, 헌, 관, 전]
  placeType: historic-site
  english: Hall
  hanja: 殿館
  keywords: [정면, 앞면, 맞배지붕, 팔작지붕, 관아, 객사]
- suffixes: [당, 전]
  placeType: shrine
  english: Shrine
  keywords: [사당, 위패, 신당, 제사, 당제]
- suffixes: [단]
  placeType: shrine
  english: Altar
  hanja: 壇
  keywords: [제단, 제사, 제향]
- suffixes: [문]
  placeType: historic-site
  english: Gate
  hanja: 門
  keywords: [성문, 문루, 정문, 대문, 정려]
- suffixes: [성]
  placeType: fortress
  english: Fortress
  hanja: 城
  keywords: [성벽, 산성, 성곽, 축성, 토성, 쌓은]
  defaultFor: [heritage]
- suffixes: [진]
  placeType: fortress
  english: Fort
  hanja: 鎭
  keywords: [돈대, 진보, 수군]
- suffixes: [릉, 능]
  placeType: tomb
  english: Royal Tomb
  hanja: 陵
  keywords: [왕릉, 능이, 무덤]
  defaultFor: [heritage]
- suffixes: [총, 원]
  placeType: tomb
  english: Tomb
  hanja: 塚
  keywords: [무덤, 봉분]
- suffixes: [비]
  placeType: monument
  english: Stele
  hanja: 碑
  keywords: [비석, 비문, 비신, 비이다, 비로, 세운]
  defaultFor: [heritage]
- suffixes: [탑]
  placeType: pagoda
  english: Pagoda
  hanja: 塔
  keywords: [석탑, 기단, 사리]
  defaultFor: [heritage]
- suffixes: [탑]
  placeType: monument
  english: Monument
  keywords: [추모, 기념, 희생, 기리]
- suffixes: [교]
  placeType: landmark
  english: Bridge
  hanja: 橋
  keywords: [다리, 교량]
  defaultFor: [other]
- suffixes: [역]
  placeType: landmark
  english: Station
  hanja: 驛
  keywords: [철도, 열차, 간이역, 기차]
  defaultFor: [other]
- suffixes: [산, 악]
  placeType: mountain
  english: Mountain
  hanja: 山
  keywords: [해발, 정상, 등산, 산행, 능선, 산이다, 산으로, 산세, 명산]
  defaultFor: [other]
- suffixes: [봉]
  placeType: mountain
  english: Peak
  hanja: 峰峯
  keywords: [봉우리, 정상, 오름, 해발, 산행, 암봉]
  defaultFor: [other]
- suffixes: [도]
  placeType: island
  english: Island
  hanja: 島
  keywords: [섬이, 섬으로, 섬의, 섬은, 섬에, 여객선, 무인도]
  defaultFor: [other]
- suffixes: [호]
  placeType: lake
  english: Lake
  hanja: 湖
  keywords: [호수, 저수지, 인공호, 담수호]
  defaultFor: [other]
- suffixes: [지, 제, 못]
  placeType: lake
  english: Pond
  hanja: 池堤
  keywords: [연못, 저수지, 수변, 낚시]
- suffixes: [지]
  placeType: historic-site
  english: Site
  hanja: 址
  keywords: [터이다, 터로, 발굴, 초석]
  defaultFor: [heritage]
- suffixes: [강]
  placeType: river
  english: River
  hanja: 江
  keywords: [강이다, 강변, 발원, 물줄기]
  defaultFor: [other]
- suffixes: [천]
  placeType: river
  english: Stream
  hanja: 川
  keywords: [하천, 발원, 물줄기, 천변]
  defaultFor: [other]
- suffixes: [골]
  placeType: valley
  english: Valley
  keywords: [계곡, 골짜기]
- suffixes: [항]
  placeType: coast
  english: Port
  hanja: 港
  keywords: [항구, 어항, 포구, 어선, 방파제, 항은, 어촌]
  defaultFor: [other]
- suffixes: [곶]
  placeType: coast
  english: Cape
  hanja: 串
  keywords: [바다, 해안]
- suffixes: [굴]
  placeType: cave
  english: Cave
  hanja: 窟
  keywords: [동굴, 굴이]
  defaultFor: [other]
- suffixes: [대]
  placeType: viewpoint
  english: Viewpoint
  hanja: 臺
  keywords: [절벽, 조망, 전망, 경치, 절경]
