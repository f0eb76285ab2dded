- id: 1909-an-jung-geun-at-harbin
  year: 1909
  calendar: gregorian
  placeIds: [tour-129794]
  source:
    dataset: enwiki-day-page
    reference: '10-26'
  texts:
    ko:
      title: 안중근의 하얼빈 의거
      summary: 안중근이 하얼빈역에서 을사늑약을 주도한 이토 히로부미를 사살하고 그 자리에서 체포되었습니다. 남산의 기념관은 거사와 재판, 옥중에서 남긴 글씨를 전시합니다.
    en:
      title: An Jung-geun shoots Ito Hirobumi
      summary: At Harbin railway station, independence activist An Jung-geun shot dead the Japanese statesman who had imposed the protectorate on Korea. His memorial museum on Namsan presents the shooting, the trial and the calligraphy he left in prison.
    ja:
      title: 安重根、伊藤博文を射殺
      summary: 独立運動家の安重根がハルビン駅で、韓国の保護国化を主導した伊藤博文を射殺しました。南山の記念館は、事件と裁判、獄中で残した書を展示しています。
    zh-Hans:
      title: 安重根击毙伊藤博文
      summary: 独立运动家安重根在哈尔滨车站击毙了把韩国变为保护国的伊藤博文。南山的纪念馆展示了事件经过、审判和他的狱中墨迹。
    es:
      title: An Jung-geun mata a Ito Hirobumi
      summary: En la estación de Harbin, el independentista An Jung-geun mató a tiros al estadista japonés que impuso el protectorado a Corea. Su museo del Namsan presenta el atentado, el juicio y sus caligrafías de prisión.
    pt:
      title: An Jung-geun mata Ito Hirobumi
      summary: Na estação de Harbin, o independentista An Jung-geun matou a tiros o estadista japonês que impusera o protetorado à Coreia. Seu museu no Namsan apresenta o atentado, o julgamento e suas caligrafias da prisão.
    vi:
      title: An Jung-geun bắn Ito Hirobumi
      summary: Tại ga Cáp Nhĩ Tân, nhà hoạt động độc lập An Jung-geun bắn chết chính khách Nhật đã áp đặt chế độ bảo hộ lên Hàn Quốc. Nhà tưởng niệm trên núi Namsan trưng bày sự kiện, phiên tòa và thư pháp ông viết trong tù.
    th:
      title: อันจุงกึนยิงอิโต ฮิโรบูมิ
      summary: ที่สถานีฮาร์บิน อันจุงกึน นักสู้เพื่อเอกราช ยิงสังหารรัฐบุรุษญี่ปุ่นผู้บังคับให้เกาหลีเป็นรัฐอารักขา หอรำลึกบนเขานัมซันจัดแสดงเหตุการณ์ การพิจารณาคดี และลายพู่กันจากในคุก
    id:
      title: An Jung-geun menembak Ito Hirobumi
      summary: Di stasiun Harbin, pejuang kemerdekaan An Jung-geun menembak mati negarawan Jepang yang memaksakan protektorat atas Korea. Museumnya di Namsan menampilkan peristiwa itu, persidangan, dan kaligrafinya dari penjara.
- id: 1979-park-chung-hee-assassinated
  year: 1979
  calendar: gregorian
  placeIds: [tour-126533, tour-126521]
  source:
    dataset: kowiki-article
    reference: '10·26 사건'
  texts:
    ko:
      title: '10·26 사건'
      summary: 열여덟 해를 집권한 박정희 대통령이 만찬 도중 중앙정보부장 김재규의 총에 숨졌습니다. 청와대 앞 궁정동의 현장은 지금 무궁화동산이 되었고, 그의 묘소는 국립서울현충원에 있습니다.
    en:
      title: President Park Chung-hee is assassinated
      summary: After eighteen years in power, Park Chung-hee was shot at dinner by his intelligence chief, Kim Jae-gyu. The site, just outside Cheong Wa Dae, is now a hibiscus garden, and Park lies in Seoul National Cemetery.
    ja:
      title: 朴正熙大統領の暗殺
      summary: 十八年間政権を握った朴正熙が、会食中に中央情報部長の金載圭に射殺されました。青瓦台前の現場は今はムクゲの庭園となり、墓は国立ソウル顕忠院にあります。
    zh-Hans:
      title: 朴正熙总统遇刺
      summary: 执政十八年的朴正熙在晚宴上被中央情报部长金载圭枪杀。青瓦台前的事发地如今是木槿花园，他的墓在国立首尔显忠院。
    es:
      title: Asesinato del presidente Park Chung-hee
      summary: Tras dieciocho años en el poder, Park Chung-hee murió en una cena por disparos de su jefe de inteligencia, Kim Jae-gyu. El lugar, junto a Cheong Wa Dae, es hoy un jardín de hibiscos, y él yace en el Cementerio Nacional de Seúl.
    pt:
      title: O presidente Park Chung-hee é assassinado
      summary: Após dezoito anos no poder, Park Chung-hee foi morto a tiros num jantar por seu chefe de inteligência, Kim Jae-gyu. O local, junto a Cheong Wa Dae, é hoje um jardim de hibiscos, e ele jaz no Cemitério Nacional de Seul.
    vi:
      title: Tổng thống Park Chung-hee bị ám sát
      summary: Sau mười tám năm cầm quyền, Park Chung-hee bị giám đốc tình báo Kim Jae-gyu bắn chết trong bữa tối. Hiện trường cạnh Nhà Xanh nay là vườn dâm bụt, còn mộ ông ở Nghĩa trang Quốc gia Seoul.
    th:
      title: ประธานาธิบดีพักจองฮีถูกลอบสังหาร
      summary: หลังครองอำนาจสิบแปดปี พักจองฮีถูกคิมแจกยู หัวหน้าหน่วยข่าวกรอง ยิงระหว่างมื้อค่ำ ที่เกิดเหตุหน้าชองวาแดเป็นสวนชบาในปัจจุบัน ส่วนร่างของเขาอยู่ที่สุสานแห่งชาติโซล
    id:
      title: Presiden Park Chung-hee dibunuh
      summary: Setelah delapan belas tahun berkuasa, Park Chung-hee ditembak saat makan malam oleh kepala intelijennya, Kim Jae-gyu. Lokasinya di dekat Cheong Wa Dae kini taman kembang sepatu, dan ia dimakamkan di Pemakaman Nasional Seoul.
