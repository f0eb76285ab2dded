- id: 1433-armillary-sphere-presented
  year: 1433
  calendar: gregorian
  lunarDate: { year: 1433, month: 8, day: 11 }
  placeIds: [tour-125573]
  source:
    dataset: annals
    reference: wda_11508011_004
  texts:
    ko:
      title: 세종에게 혼천의를 올리다
      summary: 정초와 이천, 정인지 등이 천체의 위치를 재는 혼천의를 만들어 세종에게 올렸습니다. 조선의 하늘에 맞는 역법으로 이어진 이 기구의 복원품이 여주 영릉에 전시되어 있습니다.
    en:
      title: An armillary sphere for King Sejong
      summary: Court scholars presented Sejong with an armillary sphere for measuring the positions of the stars, a step towards a calendar calculated for Korea. A reconstruction stands among the scientific instruments displayed at his tomb in Yeoju.
    ja:
      title: 世宗に渾天儀を献上
      summary: 学者たちが天体の位置を測る渾天儀を世宗に献上し、朝鮮独自の暦への一歩となりました。復元品が、驪州の英陵にほかの科学機器とともに展示されています。
    zh-Hans:
      title: 向世宗进献浑天仪
      summary: 学者们向世宗进献了测量天体位置的浑天仪，为编制本国历法迈出一步。它的复原品与其他科学仪器一同陈列在骊州英陵。
    es:
      title: Una esfera armilar para Sejong
      summary: Los sabios de la corte entregaron a Sejong una esfera armilar para medir la posición de los astros, un paso hacia un calendario calculado para Corea. Hay una réplica entre los instrumentos científicos expuestos junto a su tumba en Yeoju.
    pt:
      title: Uma esfera armilar para Sejong
      summary: Sábios da corte entregaram a Sejong uma esfera armilar para medir a posição dos astros, um passo rumo a um calendário calculado para a Coreia. Há uma réplica entre os instrumentos científicos expostos junto a seu túmulo em Yeoju.
    vi:
      title: Dâng hỗn thiên nghi lên vua Sejong
      summary: Các học giả dâng vua Sejong hỗn thiên nghi để đo vị trí thiên thể, một bước tiến tới bộ lịch riêng của Joseon. Bản phục chế được bày cùng các khí cụ khoa học tại lăng ông ở Yeoju.
    th:
      title: ถวายทรงกลมดาราศาสตร์แด่พระเจ้าเซจง
      summary: เหล่าปราชญ์ถวายเครื่องวัดตำแหน่งดวงดาวแด่พระเจ้าเซจง อันเป็นก้าวสู่ปฏิทินของเกาหลีเอง แบบจำลองจัดแสดงร่วมกับเครื่องมือวิทยาศาสตร์ที่สุสานของพระองค์ในยอจู
    id:
      title: Bola armilar untuk Raja Sejong
      summary: Para sarjana mempersembahkan bola armilar pengukur posisi bintang kepada Sejong, langkah menuju kalender Korea sendiri. Replikanya dipajang bersama alat ilmiah lain di makamnya di Yeoju.
