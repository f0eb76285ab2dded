- id: 1979-december-twelfth-mutiny
  year: 1979
  calendar: gregorian
  placeIds: [tour-126521]
  source:
    dataset: wikidata
    reference: Q623641
  texts:
    ko:
      title: '12·12 군사 반란'
      summary: 전두환이 이끄는 신군부가 대통령의 재가 없이 육군참모총장을 체포하고 군을 장악했습니다. 반란군에 맞서다 숨진 김오랑 소령과 정선엽 병장은 국립서울현충원에 잠들어 있습니다.
    en:
      title: The December Twelfth military mutiny
      summary: Officers led by Chun Doo-hwan arrested the army chief of staff without presidential approval and took control of the military. Kim O-rang and Jeong Seon-yeop, two soldiers killed resisting them that night, lie in Seoul National Cemetery.
    ja:
      title: 粛軍クーデター
      summary: 全斗煥率いる将校らが、大統領の裁可なく陸軍参謀総長を逮捕して軍を掌握しました。その夜に抵抗して命を落とした軍人の金五郎と鄭善燁は、国立ソウル顕忠院に眠っています。
    zh-Hans:
      title: 双十二军事政变
      summary: 以全斗焕为首的军官未经总统批准逮捕陆军参谋总长，控制了军队。当夜因抵抗而身亡的军人金五郎和郑善烨长眠于国立首尔显忠院。
    es:
      title: El motín militar del 12 de diciembre
      summary: Oficiales liderados por Chun Doo-hwan detuvieron al jefe del ejército sin permiso presidencial y tomaron el mando. Kim O-rang y Jeong Seon-yeop, dos militares muertos al resistirse aquella noche, yacen en el Cementerio Nacional de Seúl.
    pt:
      title: O motim militar de 12 de dezembro
      summary: Oficiais liderados por Chun Doo-hwan prenderam o chefe do exército sem aval presidencial e tomaram o comando. Kim O-rang e Jeong Seon-yeop, dois militares mortos ao resistir naquela noite, jazem no Cemitério Nacional de Seul.
    vi:
      title: Binh biến 12 tháng 12
      summary: Nhóm sĩ quan của Chun Doo-hwan bắt tham mưu trưởng lục quân khi chưa được tổng thống chuẩn y và nắm quân đội. Kim O-rang và Jeong Seon-yeop, hai quân nhân hy sinh khi kháng cự đêm ấy, yên nghỉ ở Nghĩa trang Quốc gia Seoul.
    th:
      title: กบฏทหาร 12 ธันวาคม
      summary: นายทหารนำโดยชอนดูฮวานจับเสนาธิการทหารบกโดยประธานาธิบดีไม่อนุมัติและยึดกองทัพ คิมโอรังและชองซอนยอบ ทหารสองนายที่เสียชีวิตขณะต่อต้านในคืนนั้น ฝังอยู่ที่สุสานแห่งชาติโซล
    id:
      title: Pemberontakan militer 12 Desember
      summary: Perwira pimpinan Chun Doo-hwan menangkap kepala staf angkatan darat tanpa izin presiden dan menguasai militer. Kim O-rang dan Jeong Seon-yeop, dua prajurit yang gugur melawan malam itu, dimakamkan di Pemakaman Nasional Seoul.
- id: 1993-baekje-incense-burner-found
  year: 1993
  calendar: gregorian
  placeIds: [tour-125987]
  source:
    dataset: web
    reference: https://dangjin.grandculture.net/buyeo/toc/GC09000702?search=C1%2F1
  texts:
    ko:
      title: 백제 금동대향로가 나오다
      summary: 부여 왕릉원 옆 주차장 예정지를 조사하던 발굴단이 진흙 속에서 온전한 금동 향로를 건져 올렸습니다. 용이 받치고 봉황이 앉은 이 걸작이 나온 곳은 백제 왕실의 절터로 밝혀졌습니다.
    en:
      title: The Baekje incense burner is unearthed
      summary: Surveying land for a car park beside the Buyeo royal tombs, archaeologists lifted an intact gilt-bronze incense burner from the mud. The masterpiece, borne by a dragon and topped by a phoenix, had lain in a forgotten royal temple.
    ja:
      title: 百済金銅大香炉が出土
      summary: 扶余王陵園の隣の駐車場予定地で、調査団が泥の中から完全な金銅の香炉を取り上げました。竜が支え鳳凰をいただくこの傑作の出土地は、王室の寺の跡と判明しました。
    zh-Hans:
      title: 百济金铜大香炉出土
      summary: 考古队勘察扶余王陵园旁的停车场用地时，从淤泥中取出一尊完好的鎏金铜香炉。这件龙托凤立的杰作，出土地后来被证实是王室寺院遗址。
    es:
      title: Aparece el incensario de Baekje
      summary: Al sondear un futuro aparcamiento junto a las tumbas reales de Buyeo, unos arqueólogos sacaron del barro un incensario intacto de bronce dorado. La obra maestra, sostenida por un dragón y coronada por un fénix, yacía en un templo real olvidado.
    pt:
      title: O incensário de Baekje é achado
      summary: Ao sondar um futuro estacionamento junto aos túmulos reais de Buyeo, arqueólogos tiraram da lama um incensário intacto de bronze dourado. A obra-prima, sustentada por um dragão e coroada por uma fênix, jazia num templo real esquecido.
    vi:
      title: Phát hiện lư hương Baekje
      summary: Khảo sát đất làm bãi xe cạnh khu lăng Buyeo, các nhà khảo cổ vớt từ bùn một lư hương đồng mạ vàng nguyên vẹn. Kiệt tác có rồng đỡ, phượng đậu ấy nằm trong nền một ngôi chùa hoàng gia bị lãng quên.
    th:
      title: ขุดพบกระถางกำยานแพ็กเจ
      summary: ขณะสำรวจที่ทำลานจอดรถข้างสุสานหลวงพูยอ นักโบราณคดียกกระถางกำยานสำริดกะไหล่ทองสภาพสมบูรณ์ขึ้นจากโคลน ผลงานชิ้นเอกที่มีมังกรรองรับและหงส์อยู่บนยอดนี้จมอยู่ในซากวัดหลวงที่ถูกลืม
    id:
      title: Pedupaan Baekje ditemukan
      summary: Saat meneliti lahan parkir di samping makam kerajaan Buyeo, arkeolog mengangkat pedupaan perunggu bersepuh emas yang utuh dari lumpur. Mahakarya yang ditopang naga dan bermahkota feniks itu terpendam di bekas kuil kerajaan yang terlupakan.
