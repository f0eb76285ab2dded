# Regions and their districts. `prefixes` are the ways an address in the region may begin.
# A district is `Korean name: [Latin name, Hanja, Thai]`. Its id is built from the Latin name, so keep that stable.
seoul:
  koreanName: 서울특별시
  latinName: Seoul
  prefixes: [서울]
  districts:
    종로구: [Jongno-gu, 鐘路區, เขตชงโน]
    중구: [Jung-gu, 中區, เขตชุง]
    용산구: [Yongsan-gu, 龍山區, เขตยงซาน]
    성동구: [Seongdong-gu, 城東區, เขตซองดง]
    광진구: [Gwangjin-gu, 廣津區, เขตควังจิน]
    동대문구: [Dongdaemun-gu, 東大門區, เขตทงแดมุน]
    중랑구: [Jungnang-gu, 中浪區, เขตชุงนัง]
    성북구: [Seongbuk-gu, 城北區, เขตซองบุก]
    강북구: [Gangbuk-gu, 江北區, เขตคังบุก]
    도봉구: [Dobong-gu, 道峰區, เขตโทบง]
    노원구: [Nowon-gu, 蘆原區, เขตโนวอน]
    은평구: [Eunpyeong-gu, 恩平區, เขตอึนพยอง]
    서대문구: [Seodaemun-gu, 西大門區, เขตซอแดมุน]
    마포구: [Mapo-gu, 麻浦區, เขตมาโพ]
    양천구: [Yangcheon-gu, 陽川區, เขตยังชอน]
    강서구: [Gangseo-gu, 江西區, เขตคังซอ]
    구로구: [Guro-gu, 九老區, เขตคูโร]
    금천구: [Geumcheon-gu, 衿川區, เขตคึมชอน]
    영등포구: [Yeongdeungpo-gu, 永登浦區, เขตยองดึงโพ]
    동작구: [Dongjak-gu, 銅雀區, เขตทงจัก]
    관악구: [Gwanak-gu, 冠岳區, เขตควานัก]
    서초구: [Seocho-gu, 瑞草區, เขตซอโช]
    강남구: [Gangnam-gu, 江南區, เขตคังนัม]
    송파구: [Songpa-gu, 松坡區, เขตซงพา]
    강동구: [Gangdong-gu, 江東區, เขตคังดง]
busan:
  koreanName: 부산광역시
  latinName: Busan
  prefixes: [부산]
  districts:
    중구: [Jung-gu, 中區, เขตชุง]
    서구: [Seo-gu, 西區, เขตซอ]
    동구: [Dong-gu, 東區, เขตทง]
    영도구: [Yeongdo-gu, 影島區, เขตยองโด]
    부산진구: [Busanjin-gu, 釜山鎮區, เขตปูซานจิน]
    동래구: [Dongnae-gu, 東萊區, เขตทงแน]
    남구: [Nam-gu, 南區, เขตนัม]
    북구: [Buk-gu, 北區, เขตพุก]
    해운대구: [Haeundae-gu, 海雲臺區, เขตแฮอุนแด]
    사하구: [Saha-gu, 沙下區, เขตซาฮา]
    금정구: [Geumjeong-gu, 金井區, เขตคึมจอง]
    강서구: [Gangseo-gu, 江西區, เขตคังซอ]
    연제구: [Yeonje-gu, 蓮堤區, เขตยอนเจ]
    수영구: [Suyeong-gu, 水營區, เขตซูยอง]
    사상구: [Sasang-gu, 沙上區, เขตซาซัง]
    기장군: [Gijang, 機張郡, คีจัง]
daegu:
  koreanName: 대구광역시
  latinName: Daegu
  prefixes: [대구]
  districts:
    중구: [Jung-gu, 中區, เขตชุง]
    동구: [Dong-gu, 東區, เขตทง]
    서구: [Seo-gu, 西區, เขตซอ]
    남구: [Nam-gu, 南區, เขตนัม]
    북구: [Buk-gu, 北區, เขตพุก]
    수성구: [Suseong-gu, 壽城區, เขตซูซอง]
    달서구: [Dalseo-gu, 達西區, เขตทัลซอ]
    달성군: [Dalseong, 達城郡, ทัลซอง]
    군위군: [Gunwi, 軍威郡, คุนวี]
incheon:
  koreanName: 인천광역시
  latinName: Incheon
  prefixes: [인천]
  districts:
    제물포구: [Jemulpo-gu, 濟物浦區, เขตเชมุลโพ]
    영종구: [Yeongjong-gu, 永宗區, เขตยองจง]
    미추홀구: [Michuhol-gu, 彌鄒忽區, เขตมีชูฮล]
    연수구: [Yeonsu-gu, 延壽區, เขตยอนซู]
    남동구: [Namdong-gu, 南洞區, เขตนัมดง]
    부평구: [Bupyeong-gu, 富平區, เขตพูพยอง]
    계양구: [Gyeyang-gu, 桂陽區, เขตคเยยัง]
    서해구: [Seohae-gu, 西海區, เขตซอแฮ]
    검단구: [Geomdan-gu, 黔丹區, เขตคอมดัน]
    강화군: [Ganghwa, 江華郡, คังฮวา]
    옹진군: [Ongjin, 甕津郡, องจิน]
gwangju:
  koreanName: 광주광역시
  latinName: Gwangju
  prefixes: [광주, 전남광주]
  districts:
    동구: [Dong-gu, 東區, เขตทง]
    서구: [Seo-gu, 西區, เขตซอ]
    남구: [Nam-gu, 南區, เขตนัม]
    북구: [Buk-gu, 北區, เขตพุก]
    광산구: [Gwangsan-gu, 光山區, เขตควังซาน]
daejeon:
  koreanName: 대전광역시
  latinName: Daejeon
  prefixes: [대전]
  districts:
    동구: [Dong-gu, 東區, เขตทง]
    중구: [Jung-gu, 中區, เขตชุง]
    서구: [Seo-gu, 西區, เขตซอ]
    유성구: [Yuseong-gu, 儒城區, เขตยูซอง]
    대덕구: [Daedeok-gu, 大德區, เขตแทด็อก]
ulsan:
  koreanName: 울산광역시
  latinName: Ulsan
  prefixes: [울산]
  districts:
    중구: [Jung-gu, 中區, เขตชุง]
    남구: [Nam-gu, 南區, เขตนัม]
    동구: [Dong-gu, 東區, เขตทง]
    북구: [Buk-gu, 北區, เขตพุก]
    울주군: [Ulju, 蔚州郡, อุลจู]
sejong:
  koreanName: 세종특별자치시
  latinName: Sejong
  prefixes: [세종]
  districts:
    세종시: [Sejong, 世宗市, เซจง]
gyeonggi:
  koreanName: 경기도
  latinName: Gyeonggi-do
  prefixes: [경기]
  districts:
    수원시: [Suwon, 水原市, ซูวอน]
    성남시: [Seongnam, 城南市, ซองนัม]
    의정부시: [Uijeongbu, 議政府市, อึยจองบู]
    안양시: [Anyang, 安養市, อันยัง]
    부천시: [Bucheon, 富川市, พูชอน]
    광명시: [Gwangmyeong, 光明市, ควังมยอง]
    평택시: [Pyeongtaek, 平澤市, พยองแท็ก]
    동두천시: [Dongducheon, 東豆川市, ทงดูชอน]
    안산시: [Ansan, 安山市, อันซาน]
    고양시: [Goyang, 高陽市, โกยาง]
    과천시: [Gwacheon, 果川市, ควาชอน]
    구리시: [Guri, 九里市, คูรี]
    남양주시: [Namyangju, 南楊州市, นัมยางจู]
    오산시: [Osan, 烏山市, โอซาน]
    시흥시: [Siheung, 始興市, ชีฮึง]
    군포시: [Gunpo, 軍浦市, คุนโพ]
    의왕시: [Uiwang, 義王市, อึยวัง]
    하남시: [Hanam, 河南市, ฮานัม]
    용인시: [Yongin, 龍仁市, ยงอิน]
    파주시: [Paju, 坡州市, พาจู]
    이천시: [Icheon, 利川市, อีชอน]
    안성시: [Anseong, 安城市, อันซอง]
    김포시: [Gimpo, 金浦市, คิมโพ]
    화성시: [Hwaseong, 華城市, ฮวาซอง]
    광주시: [Gwangju, 廣州市, ควังจู]
    양주시: [Yangju, 楊州市, ยางจู]
    포천시: [Pocheon, 抱川市, โพชอน]
    여주시: [Yeoju, 驪州市, ยอจู]
    연천군: [Yeoncheon, 漣川郡, ยอนชอน]
    가평군: [Gapyeong, 加平郡, คาพยอง]
    양평군: [Yangpyeong, 楊平郡, ยางพยอง]
gangwon:
  koreanName: 강원특별자치도
  latinName: Gangwon-do
  prefixes: [강원]
  districts:
    춘천시: [Chuncheon, 春川市, ชุนชอน]
    원주시: [Wonju, 原州市, วอนจู]
    강릉시: [Gangneung, 江陵市, คังนึง]
    동해시: [Donghae, 東海市, ทงแฮ]
    태백시: [Taebaek, 太白市, แทแบ็ก]
    속초시: [Sokcho, 束草市, ซกโช]
    삼척시: [Samcheok, 三陟市, ซัมช็อก]
    홍천군: [Hongcheon, 洪川郡, ฮงชอน]
    횡성군: [Hoengseong, 橫城郡, ฮเวงซอง]
    영월군: [Yeongwol, 寧越郡, ยองวอล]
    평창군: [Pyeongchang, 平昌郡, พยองชาง]
    정선군: [Jeongseon, 旌善郡, ชองซอน]
    철원군: [Cheorwon, 鐵原郡, ชอร์วอน]
    화천군: [Hwacheon, 華川郡, ฮวาชอน]
    양구군: [Yanggu, 楊口郡, ยางกู]
    인제군: [Inje, 麟蹄郡, อินเจ]
    고성군: [Goseong, 高城郡, โคซอง]
    양양군: [Yangyang, 襄陽郡, ยางยาง]
chungbuk:
  koreanName: 충청북도
  latinName: Chungcheongbuk-do
  prefixes: [충북, 충청북]
  districts:
    청주시: [Cheongju, 清州市, ชองจู]
    충주시: [Chungju, 忠州市, ชุงจู]
    제천시: [Jecheon, 堤川市, เชชอน]
    보은군: [Boeun, 報恩郡, โพอึน]
    옥천군: [Okcheon, 沃川郡, อกชอน]
    영동군: [Yeongdong, 永同郡, ยองดง]
    증평군: [Jeungpyeong, 曾坪郡, ชึงพยอง]
    진천군: [Jincheon, 鎮川郡, ชินชอน]
    괴산군: [Goesan, 槐山郡, คเวซาน]
    음성군: [Eumseong, 陰城郡, อึมซอง]
    단양군: [Danyang, 丹陽郡, ทันยาง]
chungnam:
  koreanName: 충청남도
  latinName: Chungcheongnam-do
  prefixes: [충남, 충청남]
  districts:
    천안시: [Cheonan, 天安市, ชอนัน]
    공주시: [Gongju, 公州市, คงจู]
    보령시: [Boryeong, 保寧市, โพรยอง]
    아산시: [Asan, 牙山市, อาซาน]
    서산시: [Seosan, 瑞山市, ซอซาน]
    논산시: [Nonsan, 論山市, นนซาน]
    계룡시: [Gyeryong, 雞龍市, คเยรยง]
    당진시: [Dangjin, 唐津市, ทังจิน]
    금산군: [Geumsan, 錦山郡, คึมซาน]
    부여군: [Buyeo, 扶餘郡, พูยอ]
    서천군: [Seocheon, 舒川郡, ซอชอน]
    청양군: [Cheongyang, 青陽郡, ชองยาง]
    홍성군: [Hongseong, 洪城郡, ฮงซอง]
    예산군: [Yesan, 禮山郡, เยซาน]
    태안군: [Taean, 泰安郡, แทอัน]
jeonbuk:
  koreanName: 전북특별자치도
  latinName: Jeonbuk-do
  prefixes: [전북, 전라북]
  districts:
    전주시: [Jeonju, 全州市, ชอนจู]
    군산시: [Gunsan, 群山市, คุนซาน]
    익산시: [Iksan, 益山市, อิกซาน]
    정읍시: [Jeongeup, 井邑市, ชองอึบ]
    남원시: [Namwon, 南原市, นัมวอน]
    김제시: [Gimje, 金堤市, คิมเจ]
    완주군: [Wanju, 完州郡, วันจู]
    진안군: [Jinan, 鎮安郡, ชีนัน]
    무주군: [Muju, 茂朱郡, มูจู]
    장수군: [Jangsu, 長水郡, ชังซู]
    임실군: [Imsil, 任實郡, อิมชิล]
    순창군: [Sunchang, 淳昌郡, ซุนชาง]
    고창군: [Gochang, 高敞郡, โคชาง]
    부안군: [Buan, 扶安郡, พูอัน]
jeonnam:
  koreanName: 전라남도
  latinName: Jeollanam-do
  prefixes: [전남, 전라남]
  districts:
    목포시: [Mokpo, 木浦市, มกโพ]
    여수시: [Yeosu, 麗水市, ยอซู]
    순천시: [Suncheon, 順天市, ซุนชอน]
    나주시: [Naju, 羅州市, นาจู]
    광양시: [Gwangyang, 光陽市, ควังยาง]
    담양군: [Damyang, 潭陽郡, ทัมยาง]
    곡성군: [Gokseong, 谷城郡, คกซอง]
    구례군: [Gurye, 求禮郡, คูรเย]
    고흥군: [Goheung, 高興郡, โคฮึง]
    보성군: [Boseong, 寶城郡, โพซอง]
    화순군: [Hwasun, 和順郡, ฮวาซุน]
    장흥군: [Jangheung, 長興郡, ชังฮึง]
    강진군: [Gangjin, 康津郡, คังจิน]
    해남군: [Haenam, 海南郡, แฮนัม]
    영암군: [Yeongam, 靈巖郡, ยองอัม]
    무안군: [Muan, 務安郡, มูอัน]
    함평군: [Hampyeong, 咸平郡, ฮัมพยอง]
    영광군: [Yeonggwang, 靈光郡, ยองกวัง]
    장성군: [Jangseong, 長城郡, ชังซอง]
    완도군: [Wando, 莞島郡, วันโด]
    진도군: [Jindo, 珍島郡, ชินโด]
    신안군: [Sinan, 新安郡, ชินอัน]
gyeongbuk:
  koreanName: 경상북도
  latinName: Gyeongsangbuk-do
  prefixes: [경북, 경상북]
  districts:
    포항시: [Pohang, 浦項市, โพฮัง]
    경주시: [Gyeongju, 慶州市, คยองจู]
    김천시: [Gimcheon, 金泉市, คิมชอน]
    안동시: [Andong, 安東市, อันดง]
    구미시: [Gumi, 龜尾市, คูมี]
    영주시: [Yeongju, 榮州市, ยองจู]
    영천시: [Yeongcheon, 永川市, ยองชอน]
    상주시: [Sangju, 尚州市, ซังจู]
    문경시: [Mungyeong, 聞慶市, มุนกยอง]
    경산시: [Gyeongsan, 慶山市, คยองซาน]
    의성군: [Uiseong, 義城郡, อึยซอง]
    청송군: [Cheongsong, 青松郡, ชองซง]
    영양군: [Yeongyang, 英陽郡, ยองยาง]
    영덕군: [Yeongdeok, 盈德郡, ยองด็อก]
    청도군: [Cheongdo, 清道郡, ชองโด]
    고령군: [Goryeong, 高靈郡, โครยอง]
    성주군: [Seongju, 星州郡, ซองจู]
    칠곡군: [Chilgok, 漆谷郡, ชิลกก]
    예천군: [Yecheon, 醴泉郡, เยชอน]
    봉화군: [Bonghwa, 奉化郡, พงฮวา]
    울진군: [Uljin, 蔚珍郡, อุลจิน]
    울릉군: [Ulleung, 鬱陵郡, อุลลึง]
gyeongnam:
  koreanName: 경상남도
  latinName: Gyeongsangnam-do
  prefixes: [경남, 경상남]
  districts:
    창원시: [Changwon, 昌原市, ชางวอน]
    진주시: [Jinju, 晉州市, ชินจู]
    통영시: [Tongyeong, 統營市, ทงยอง]
    사천시: [Sacheon, 泗川市, ซาชอน]
    김해시: [Gimhae, 金海市, คิมแฮ]
    밀양시: [Miryang, 密陽市, มีรยาง]
    거제시: [Geoje, 巨濟市, คอเจ]
    양산시: [Yangsan, 梁山市, ยางซาน]
    의령군: [Uiryeong, 宜寧郡, อึยรยอง]
    함안군: [Haman, 咸安郡, ฮามัน]
    창녕군: [Changnyeong, 昌寧郡, ชางนยอง]
    고성군: [Goseong, 固城郡, โคซอง]
    남해군: [Namhae, 南海郡, นัมแฮ]
    하동군: [Hadong, 河東郡, ฮาดง]
    산청군: [Sancheong, 山清郡, ซันชอง]
    함양군: [Hamyang, 咸陽郡, ฮัมยาง]
    거창군: [Geochang, 居昌郡, คอชาง]
    합천군: [Hapcheon, 陜川郡, ฮับชอน]
jeju:
  koreanName: 제주특별자치도
  latinName: Jeju-do
  prefixes: [제주]
  districts:
    제주시: [Jeju, 濟州市, เชจู]
    서귀포시: [Seogwipo, 西歸浦市, ซอกวีโพ]
