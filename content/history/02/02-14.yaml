- id: 1910-an-jung-geun-sentenced
  year: 1910
  calendar: gregorian
  placeIds: [tour-129794]
  source:
    dataset: khs
    reference: '1121105691500'
  texts:
    ko:
      title: 안중근에게 사형 선고
      summary: 뤼순의 일본 법원이 하얼빈에서 이토 히로부미를 저격한 안중근에게 사형을 선고했습니다. 그는 항소하지 않고 남은 날을 동양 평화론과 붓글씨를 쓰며 보냈고, 남산의 기념관이 그 자취를 전합니다.
    en:
      title: An Jung-geun is sentenced
      summary: A Japanese court in Lushun sentenced An Jung-geun to death for shooting the former resident-general Ito Hirobumi in Harbin. He declined to appeal and spent his last weeks on an essay about peace and on calligraphy, presented at his memorial hall on Namsan.
    ja:
      title: 安重根に死刑判決
      summary: 旅順の日本の法院が、ハルビンで伊藤博文を射殺した安重根に死刑を言い渡しました。安は控訴せず、残された日々を「東洋平和論」の執筆と揮毫に費やし、南山の記念館がその足跡を伝えています。
    zh-Hans:
      title: 安重根被判死刑
      summary: 旅顺的日本法院判处在哈尔滨击毙伊藤博文的安重根死刑。他放弃上诉，在最后的日子里撰写《东洋和平论》并留下书法，南山的纪念馆展示着这些遗迹。
    es:
      title: An Jung-geun es condenado
      summary: Un tribunal japonés de Lushun condenó a muerte a An Jung-geun por matar en Harbin al antiguo residente general Ito Hirobumi. No apeló y dedicó sus últimas semanas a un ensayo sobre la paz y a la caligrafía, que presenta su memorial en Namsan.
    pt:
      title: An Jung-geun é condenado
      summary: Um tribunal japonês em Lushun condenou An Jung-geun à morte por matar em Harbin o ex-residente-geral Ito Hirobumi. Ele não recorreu e dedicou as últimas semanas a um ensaio sobre a paz e à caligrafia, apresentados em seu memorial em Namsan.
    vi:
      title: An Jung-geun bị tuyên án
      summary: Tòa án Nhật ở Lữ Thuận tuyên tử hình An Jung-geun vì bắn chết cựu thống giám Ito Hirobumi tại Cáp Nhĩ Tân. Ông không kháng án mà dành những tuần cuối viết luận về hòa bình và thư pháp, nay được giới thiệu tại nhà tưởng niệm trên núi Namsan.
    th:
      title: อันจุงกึนถูกพิพากษา
      summary: ศาลญี่ปุ่นที่ลวี่ชุ่นตัดสินประหารอันจุงกึนฐานยิงอิโต ฮิโรบูมิ อดีตผู้สำเร็จราชการ ที่ฮาร์บิน เขาไม่อุทธรณ์และใช้ช่วงสุดท้ายเขียนบทความว่าด้วยสันติภาพกับงานอักษรวิจิตร ซึ่งจัดแสดงที่หออนุสรณ์บนเขานัมซัน
    id:
      title: An Jung-geun divonis
      summary: Pengadilan Jepang di Lushun menjatuhkan hukuman mati kepada An Jung-geun karena menembak mantan residen jenderal Ito Hirobumi di Harbin. Ia tidak naik banding dan mengisi pekan terakhirnya dengan esai perdamaian dan kaligrafi, yang ditampilkan di balai peringatannya di Namsan.
