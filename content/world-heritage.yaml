# Korea's World Heritage properties. `id` is the number of the property in UNESCO's list.
- id: 736
  names:
    ko: 석굴암과 불국사
    en: Seokguram Grotto and Bulguksa Temple
    ja: 石窟庵と仏国寺
    zh-Hans: 石窟庵和佛国寺
    es: Gruta de Seokguram y templo Bulguksa
    pt: Gruta de Seokguram e Templo Bulguksa
    vi: Động Seokguram và chùa Bulguksa
    th: ถ้ำซอกกูรัมและวัดพุลกุกซา
    id: Gua Seokguram dan Kuil Bulguksa
- id: 737
  names:
    ko: 해인사 장경판전
    en: Janggyeong Panjeon of Haeinsa Temple
    ja: 海印寺の蔵経板殿
    zh-Hans: 海印寺藏经板殿
    es: Janggyeong Panjeon del templo Haeinsa
    pt: Janggyeong Panjeon do Templo Haeinsa
    vi: Tàng kinh các Janggyeong Panjeon ở chùa Haeinsa
    th: หอพระไตรปิฎกชังกยองพันจอนแห่งวัดแฮอินซา
    id: Janggyeong Panjeon di Kuil Haeinsa
- id: 738
  names:
    ko: 종묘
    en: Jongmyo Shrine
    ja: 宗廟
    zh-Hans: 宗庙
    es: Santuario Jongmyo
    pt: Santuário Jongmyo
    vi: Đền Jongmyo
    th: ศาลเจ้าจงมโย
    id: Kuil Leluhur Jongmyo
- id: 816
  names:
    ko: 창덕궁
    en: Changdeokgung Palace
    ja: 昌徳宮
    zh-Hans: 昌德宫
    es: Palacio Changdeokgung
    pt: Palácio Changdeokgung
    vi: Cung điện Changdeokgung
    th: พระราชวังชางด็อกกุง
    id: Istana Changdeokgung
- id: 817
  names:
    ko: 수원 화성
    en: Hwaseong Fortress
    ja: 水原華城
    zh-Hans: 水原华城
    es: Fortaleza de Hwaseong
    pt: Fortaleza de Hwaseong
    vi: Thành Hwaseong
    th: ป้อมฮวาซอง
    id: Benteng Hwaseong
- id: 976
  names:
    ko: 경주역사유적지구
    en: Gyeongju Historic Areas
    ja: 慶州歴史遺跡地区
    zh-Hans: 庆州历史遗址区
    es: Zonas históricas de Gyeongju
    pt: Áreas históricas de Gyeongju
    vi: Khu di tích lịch sử Gyeongju
    th: พื้นที่ประวัติศาสตร์คยองจู
    id: Kawasan Bersejarah Gyeongju
- id: 977
  names:
    ko: 고창·화순·강화 고인돌 유적
    en: Dolmen Sites of Gochang, Hwasun and Ganghwa
    ja: 高敞・和順・江華の支石墓群
    zh-Hans: 高敞、和顺、江华支石墓遗址
    es: Dólmenes de Gochang, Hwasun y Ganghwa
    pt: Dólmens de Gochang, Hwasun e Ganghwa
    vi: Di chỉ mộ đá Gochang, Hwasun và Ganghwa
    th: แหล่งสุสานหินโคชาง ฮวาซุน และคังฮวา
    id: Situs Dolmen Gochang, Hwasun, dan Ganghwa
- id: 1264
  names:
    ko: 제주 화산섬과 용암동굴
    en: Jeju Volcanic Island and Lava Tubes
    ja: 済州の火山島と溶岩洞窟
    zh-Hans: 济州火山岛和熔岩洞
    es: Isla volcánica y tubos de lava de Jeju
    pt: Ilha vulcânica e tubos de lava de Jeju
    vi: Đảo núi lửa và hang dung nham Jeju
    th: เกาะภูเขาไฟและถ้ำลาวาเชจู
    id: Pulau Vulkanik dan Gua Lava Jeju
- id: 1319
  names:
    ko: 조선왕릉
    en: Royal Tombs of the Joseon Dynasty
    ja: 朝鮮王陵
    zh-Hans: 朝鲜王陵
    es: Tumbas reales de la dinastía Joseon
    pt: Túmulos reais da dinastia Joseon
    vi: Lăng mộ hoàng gia triều Joseon
    th: สุสานหลวงราชวงศ์โชซอน
    id: Makam Kerajaan Dinasti Joseon
- id: 1324
  names:
    ko: 한국의 역사마을 하회와 양동
    en: Historic Villages of Hahoe and Yangdong
    ja: 歴史村の河回と良洞
    zh-Hans: 历史村落河回村和良洞村
    es: Aldeas históricas de Hahoe y Yangdong
    pt: Aldeias históricas de Hahoe e Yangdong
    vi: Làng cổ Hahoe và Yangdong
    th: หมู่บ้านประวัติศาสตร์ฮาฮเวและยางดง
    id: Desa Bersejarah Hahoe dan Yangdong
- id: 1439
  names:
    ko: 남한산성
    en: Namhansanseong Fortress
    ja: 南漢山城
    zh-Hans: 南汉山城
    es: Fortaleza de Namhansanseong
    pt: Fortaleza de Namhansanseong
    vi: Sơn thành Namhansanseong
    th: ป้อมนัมฮันซานซอง
    id: Benteng Namhansanseong
- id: 1477
  names:
    ko: 백제역사유적지구
    en: Baekje Historic Areas
    ja: 百済歴史遺跡地区
    zh-Hans: 百济历史遗址区
    es: Zonas históricas de Baekje
    pt: Áreas históricas de Baekje
    vi: Khu di tích lịch sử Baekje
    th: พื้นที่ประวัติศาสตร์แพ็กเจ
    id: Kawasan Bersejarah Baekje
- id: 1498
  names:
    ko: 한국의 서원
    en: Seowon Confucian Academies
    ja: 韓国の書院
    zh-Hans: 韩国书院
    es: Academias confucianas seowon
    pt: Academias confucianas seowon
    vi: Các học viện Nho giáo seowon
    th: ซอวอน สำนักศึกษาขงจื๊อ
    id: Akademi Konfusius Seowon
- id: 1562
  names:
    ko: 산사, 한국의 산지승원
    en: Sansa Buddhist Mountain Monasteries
    ja: 山寺、韓国の山地僧院
    zh-Hans: 山寺，韩国佛教山地寺院
    es: Monasterios budistas de montaña sansa
    pt: Mosteiros budistas de montanha sansa
    vi: Sansa, các tu viện Phật giáo trên núi
    th: ซันซา อารามพุทธบนภูเขา
    id: Sansa, Biara Buddha di Pegunungan
- id: 1591
  names:
    ko: 한국의 갯벌
    en: Getbol Tidal Flats
    ja: 韓国の干潟
    zh-Hans: 韩国滩涂
    es: Llanuras de marea getbol
    pt: Planícies de maré getbol
    vi: Bãi triều getbol
    th: แค็ตบอล ที่ราบน้ำขึ้นถึง
    id: Dataran Pasang Surut Getbol
- id: 1666
  names:
    ko: 가야고분군
    en: Gaya Tumuli
    ja: 伽耶古墳群
    zh-Hans: 伽倻古坟群
    es: Túmulos de Gaya
    pt: Túmulos de Gaya
    vi: Quần thể mộ cổ Gaya
    th: กลุ่มสุสานโบราณคายา
    id: Gundukan Makam Gaya
- id: 1740
  names:
    ko: 반구천의 암각화
    en: Petroglyphs of Bangucheon Stream
    ja: 盤亀川の岩刻画
    zh-Hans: 盘龟川岩刻画
    es: Petroglifos del arroyo Bangucheon
    pt: Petróglifos do riacho Bangucheon
    vi: Tranh khắc đá bên suối Bangucheon
    th: ภาพสลักหินริมลำธารพันกูชอน
    id: Petroglif Sungai Bangucheon
