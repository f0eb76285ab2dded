- id: 1948-constitution-promulgated
  year: 1948
  calendar: gregorian
  placeIds: [tour-126827]
  source:
    dataset: kowiki-day-page
    reference: '07-17'
  texts:
    ko:
      title: 대한민국 헌법 공포
      summary: 첫 국회가 만든 헌법이 공포되어 대한민국이 민주공화국임을 밝혔습니다. 이날을 기리는 제헌절 경축식은 해마다 여의도 국회의사당에서 열립니다.
    en:
      title: The Constitution is proclaimed
      summary: The constitution written by the first National Assembly took effect, declaring Korea a democratic republic. The date is kept as Constitution Day, with a ceremony each year at the National Assembly Building on Yeouido.
    ja:
      title: 大韓民国憲法の公布
      summary: 初代国会が定めた憲法が公布され、大韓民国は民主共和国であると宣言されました。この日は制憲節とされ、毎年汝矣島の国会議事堂で式典が開かれます。
    zh-Hans:
      title: 大韩民国宪法颁布
      summary: 首届国会制定的宪法正式颁布，宣告大韩民国为民主共和国。这一天被定为制宪节，每年都在汝矣岛的国会议事堂举行庆典。
    es:
      title: Se promulga la Constitución
      summary: Entró en vigor la Constitución redactada por la primera Asamblea Nacional, que declaró a Corea república democrática. El Día de la Constitución se celebra cada año en el edificio de la Asamblea, en Yeouido.
    pt:
      title: A Constituição é promulgada
      summary: Entrou em vigor a Constituição redigida pela primeira Assembleia Nacional, que declarou a Coreia uma república democrática. O Dia da Constituição é celebrado todo ano no prédio da Assembleia, em Yeouido.
    vi:
      title: Công bố Hiến pháp
      summary: Bản hiến pháp do Quốc hội khóa đầu soạn thảo có hiệu lực, khẳng định Hàn Quốc là nước cộng hòa dân chủ. Lễ kỷ niệm Ngày Hiến pháp diễn ra hằng năm tại Tòa nhà Quốc hội ở Yeouido.
    th:
      title: ประกาศใช้รัฐธรรมนูญ
      summary: รัฐธรรมนูญที่รัฐสภาชุดแรกร่างขึ้นมีผลบังคับใช้ โดยระบุว่าเกาหลีเป็นสาธารณรัฐประชาธิปไตย ทุกปีมีพิธีวันรัฐธรรมนูญที่อาคารรัฐสภาบนเกาะยออีโด
    id:
      title: Konstitusi diundangkan
      summary: Konstitusi susunan Majelis Nasional pertama mulai berlaku dan menyatakan Korea sebagai republik demokratis. Hari Konstitusi diperingati setiap tahun di Gedung Majelis Nasional di Yeouido.
