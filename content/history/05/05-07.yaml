- id: 523-king-muryeong-dies
  year: 523
  calendar: lunar
  placeIds: [tour-126681]
  source:
    dataset: kowiki-article
    reference: 무령왕
  texts:
    ko:
      title: 백제 무령왕 승하
      summary: 기울던 백제를 다시 일으키고 중국 남조와 활발히 교류한 무령왕이 예순두 살로 세상을 떠났습니다. 공주의 무덤에서 나온 지석에 이 날짜와 이름이 새겨져 있어, 삼국 시대 왕릉으로는 드물게 주인이 확실합니다.
    en:
      title: King Muryeong of Baekje dies
      summary: King Muryeong, who restored Baekje's strength and kept close ties with southern China, died in his sixty-second year. A stone tablet found in his tomb in Gongju gives his name and this date, making it a rare ancient royal grave whose occupant is certain.
    ja:
      title: 百済の武寧王が死去
      summary: 百済の国力を立て直し、中国の南朝と盛んに交流した武寧王が、62歳で亡くなりました。公州の墓から出た誌石に名前とこの日付が刻まれており、被葬者が確かな数少ない古代の王陵です。
    zh-Hans:
      title: 百济武宁王去世
      summary: 重振百济国力并与中国南朝密切往来的武宁王去世，享年六十二岁。公州陵墓中出土的墓志刻有他的名字和这一日期，使它成为少有的墓主明确的古代王陵。
    es:
      title: Muere el rey Muryeong de Baekje
      summary: El rey Muryeong, que devolvió la fuerza a Baekje y estrechó lazos con el sur de China, murió a los sesenta y dos años. Una lápida hallada en su tumba de Gongju da su nombre y esta fecha, caso raro de sepulcro real antiguo con dueño seguro.
    pt:
      title: Morre o rei Muryeong de Baekje
      summary: O rei Muryeong, que devolveu a força a Baekje e estreitou laços com o sul da China, morreu aos sessenta e dois anos. Uma lápide achada em sua tumba, em Gongju, traz seu nome e esta data, caso raro de sepulcro real antigo com ocupante certo.
    vi:
      title: Vua Muryeong của Baekje băng hà
      summary: Vua Muryeong, người khôi phục sức mạnh Baekje và giao hảo với Nam triều Trung Hoa, mất ở tuổi sáu mươi hai. Tấm mộ chí trong lăng ở Gongju ghi tên ông và ngày này, nên đây là lăng vua cổ hiếm hoi biết chắc chủ nhân.
    th:
      title: พระเจ้ามูรยองแห่งแพ็กเจสวรรคต
      summary: พระเจ้ามูรยองผู้ฟื้นอำนาจแพ็กเจและผูกสัมพันธ์กับจีนตอนใต้ สวรรคตเมื่อ 62 พรรษา แผ่นศิลาในสุสานที่คงจูระบุพระนามและวันนี้ จึงเป็นสุสานกษัตริย์โบราณไม่กี่แห่งที่รู้เจ้าของแน่ชัด
    id:
      title: Raja Muryeong dari Baekje mangkat
      summary: Raja Muryeong, yang memulihkan kekuatan Baekje dan menjalin hubungan erat dengan Tiongkok selatan, mangkat pada usia enam puluh dua. Batu bertulis di makamnya di Gongju memuat nama dan tanggal ini, menjadikannya makam raja kuno langka yang pemiliknya pasti.
- id: 1952-geoje-commandant-seized
  year: 1952
  calendar: gregorian
  placeIds: [tour-127938]
  source:
    dataset: khs
    reference: '3413800990000'
  texts:
    ko:
      title: 포로에게 붙잡힌 수용소장
      summary: 거제도 포로수용소의 공산군 포로들이 미군 수용소장 도드 준장을 붙잡고 처우 개선과 송환 심사 중단을 요구했습니다. 한때 17만여 명을 수용한 이곳은 지금 유적공원이 되었습니다.
    en:
      title: Prisoners seize their commandant on Geoje
      summary: Communist prisoners of war on Geojedo captured the American camp commandant, Francis Dodd, and demanded better treatment and an end to repatriation screening. The camp, which once held some 170,000 people, is now a history park.
    ja:
      title: 巨済島の捕虜が所長を拘束
      summary: 巨済島の共産軍捕虜がアメリカ人の収容所長ドッド准将を拘束し、待遇の改善と送還審査の中止を求めました。一時は約17万人を収容したこの場所は、いま遺跡公園になっています。
    zh-Hans:
      title: 巨济岛战俘扣押战俘营长官
      summary: 巨济岛的朝中方面战俘扣押了美军战俘营长官杜德准将，要求改善待遇并停止遣返甄别。这座一度关押约十七万人的战俘营如今是遗址公园。
    es:
      title: Los prisioneros de Geoje capturan al comandante
      summary: Prisioneros de guerra comunistas de Geojedo capturaron al comandante estadounidense del campo, Francis Dodd, y exigieron mejor trato y el fin de la selección para la repatriación. El campo, que llegó a albergar a unas 170 000 personas, es hoy un parque histórico.
    pt:
      title: Prisioneiros de Geoje capturam o comandante
      summary: Prisioneiros de guerra comunistas em Geojedo capturaram o comandante americano do campo, Francis Dodd, e exigiram melhor tratamento e o fim da triagem para repatriação. O campo, que chegou a ter cerca de 170 mil pessoas, é hoje um parque histórico.
    vi:
      title: Tù binh Geoje bắt giữ chỉ huy trại
      summary: Tù binh cộng sản trên đảo Geojedo bắt giữ chỉ huy trại người Mỹ Francis Dodd, đòi cải thiện đối xử và ngừng sàng lọc hồi hương. Trại từng giam khoảng 170.000 người này nay là công viên di tích.
    th:
      title: เชลยที่คอเจจับผู้บัญชาการค่าย
      summary: เชลยศึกฝ่ายคอมมิวนิสต์บนเกาะคอเจโดจับตัวฟรานซิส ดอดด์ ผู้บัญชาการค่ายชาวอเมริกัน และเรียกร้องการปฏิบัติที่ดีขึ้นกับยุติการคัดกรองส่งกลับ ค่ายที่เคยคุมขังราว 170,000 คนปัจจุบันเป็นอุทยานประวัติศาสตร์
    id:
      title: Tawanan Geoje menyandera komandan kamp
      summary: Tawanan perang komunis di Geojedo menyandera komandan kamp asal Amerika, Francis Dodd, dan menuntut perlakuan lebih baik serta penghentian penyaringan repatriasi. Kamp yang pernah menampung sekitar 170.000 orang itu kini menjadi taman sejarah.
