id: tour-127702
region: gyeongnam
lat: 35.252487
lng: 128.588771
address: 경상남도 창원시 마산회원구 3·15성역로 75
importance: 2
category: history
placeType: monument
era: modern
texts:
  ko:
    name: 국립3·15민주묘지
    description: '1960년 3월 15일, 마산 시민과 학생들은 부정 선거에 항의해 거리로 나섰고 경찰은 총을 쏘았습니다. 그날 사라진 학생 김주열의 시신이 4월에 앞바다에서 떠오르자 시위는 전국으로 번져 4·19 혁명이 되었습니다. 이 산비탈에는 그때 희생된 이들이 잠들어 있습니다. 작은 묘역으로 시작해 2002년 국립묘지가 되었습니다. 기념관에서 그해 봄의 기록을 본 뒤 부조 벽을 지나 묘역에 올라, 묘비에 적힌 이들이 얼마나 젊었는지 살펴보십시오.'
  en:
    name: March 15 National Cemetery
    description: On 15 March 1960 the people of Masan marched against a rigged election, and police opened fire. When the body of a missing student, Kim Ju-yeol, surfaced in the harbour in April, protest spread across the country and became the April Revolution. Those who died rest on this hillside, a small burial ground that was made a national cemetery in 2002. Visit the memorial hall, then climb past the wall of reliefs to the graves and notice how young many of them were.
  ja:
    name: 国立3・15民主墓地
    description: '1960年3月15日、馬山の市民と学生は不正選挙に抗議して街頭に出て、警察は発砲しました。その日行方不明になった生徒、金朱烈の遺体が4月に港で見つかると、抗議は全国に広がって四月革命となりました。この山腹には当時の犠牲者が眠っています。小さな墓域から始まり、2002年に国立墓地となりました。記念館を見学したあと、レリーフの壁を過ぎて墓域へ上り、墓碑に記された人々の若さに目を留めてみてください。'
  zh-Hans:
    name: 国立三一五民主墓地
    description: '1960年3月15日，马山的市民和学生上街抗议选举舞弊，警察开了枪。四月，当天失踪的学生金朱烈的遗体在港口浮出，抗议随即蔓延全国，演变为四一九革命。当年的遇难者就长眠在这片山坡上。这里起初只是一处小墓园，2002年升格为国立墓地。参观纪念馆后，请经过浮雕墙走上墓区，看看墓碑上的许多人是多么年轻。'
  es:
    name: Cementerio Nacional del 15 de Marzo
    description: El 15 de marzo de 1960, los habitantes de Masan marcharon contra unas elecciones amañadas y la policía abrió fuego. Cuando en abril apareció en el puerto el cuerpo de Kim Ju-yeol, un estudiante desaparecido, la protesta se extendió por el país y se convirtió en la Revolución de Abril. Las víctimas descansan en esta ladera, un pequeño camposanto declarado cementerio nacional en 2002. Visite el memorial, suba junto al muro de relieves hasta las tumbas y fíjese en lo jóvenes que eran muchos.
  pt:
    name: Cemitério Nacional 15 de Março
    description: Em 15 de março de 1960, o povo de Masan marchou contra uma eleição fraudada, e a polícia abriu fogo. Quando o corpo de Kim Ju-yeol, um estudante desaparecido, surgiu no porto em abril, o protesto se espalhou pelo país e virou a Revolução de Abril. As vítimas repousam nesta encosta, um pequeno campo-santo elevado a cemitério nacional em 2002. Visite o memorial, suba passando pelo muro de relevos até os túmulos e repare como muitos eram jovens.
  vi:
    name: Nghĩa trang Dân chủ Quốc gia 15 tháng 3
    description: Ngày 15 tháng 3 năm 1960, người dân Masan xuống đường phản đối bầu cử gian lận và cảnh sát đã nổ súng. Khi thi thể học sinh mất tích Kim Ju-yeol nổi lên ở cảng vào tháng 4, biểu tình lan ra cả nước và trở thành Cách mạng Tháng Tư. Những người ngã xuống yên nghỉ trên sườn đồi này, một khu mộ nhỏ được nâng thành nghĩa trang quốc gia năm 2002. Hãy thăm nhà tưởng niệm rồi đi qua bức phù điêu lên khu mộ, và để ý xem nhiều người trong số họ còn trẻ đến thế nào.
  th:
    name: สุสานประชาธิปไตยแห่งชาติ 15 มีนาคม
    description: วันที่ 15 มีนาคม ค.ศ. 1960 ชาวมาซันเดินขบวนต่อต้านการโกงเลือกตั้งและตำรวจเปิดฉากยิง เมื่อร่างของคิมจูยอล นักเรียนที่หายตัวไป ลอยขึ้นมาที่ท่าเรือในเดือนเมษายน การประท้วงก็ลามไปทั่วประเทศจนกลายเป็นการปฏิวัติเดือนเมษายน ผู้เสียชีวิตพักอยู่บนไหล่เขานี้ ซึ่งเดิมเป็นสุสานเล็กและได้เป็นสุสานแห่งชาติใน ค.ศ. 2002 ชมหออนุสรณ์แล้วเดินผ่านกำแพงภาพนูนขึ้นไปยังหลุมศพ และสังเกตว่าหลายคนอายุน้อยเพียงใด
  id:
    name: Taman Makam Nasional 15 Maret
    description: Pada 15 Maret 1960, warga Masan berunjuk rasa menentang pemilu yang dicurangi, dan polisi melepaskan tembakan. Ketika jasad Kim Ju-yeol, pelajar yang hilang, muncul di pelabuhan pada April, protes meluas ke seluruh negeri dan menjadi Revolusi April. Para korban beristirahat di lereng ini, pekuburan kecil yang dijadikan taman makam nasional pada 2002. Kunjungi balai peringatannya, lalu naiklah melewati dinding relief ke deretan makam dan perhatikan betapa mudanya banyak dari mereka.
