id: tour-566822
region: busan
lat: 35.159497
lng: 129.162577
address: 부산광역시 해운대구 해운대해변로 280
importance: 2
startDate: '2026-05-15'
endDate: '2026-05-18'
texts:
  ko:
    name: 해운대 모래축제
    description: 피서객이 몰려오기 전, 해운대 백사장은 조각가들의 작업실이 됩니다. 국내외 작가들이 모래를 물로 다져 사람 키를 훌쩍 넘는 작품을 깎아 내며, 주제는 해마다 바뀝니다. 얼굴 표정과 옷 주름까지 새긴 솜씨를 가까이에서 살펴보시기 바랍니다. 바닷가 공연과 함께 직접 모래를 만지며 노는 체험도 열립니다.
  en:
    name: Haeundae Sand Festival
    description: Before the summer bathers arrive, Haeundae Beach becomes a sculptors' studio. Artists from Korea and abroad pack the sand with water and carve works far taller than a person, on a different theme each year. Look closely at the facial expressions and folds of clothing. There are also seaside performances and chances to dig in and build something yourself.
  ja:
    name: 海雲台砂祭り
    description: 海水浴客が押し寄せる前、海雲台の砂浜は彫刻家のアトリエになります。国内外の作家が砂を水で固め、人の背丈をはるかに超える作品を彫り上げます。テーマは毎年変わり、顔の表情や衣のひだまで刻む技が見どころです。海辺の公演のほか、自分で砂に触れて遊ぶ体験もあります。
  zh-Hans:
    name: 海云台沙雕节
    description: 避暑人潮到来之前，海云台沙滩先成了雕塑家的工作室。韩国和海外的艺术家用水夯实细沙，雕出远高过人的作品，主题每年不同。请走近看看人物的神情和衣褶。海边还有演出，游客也可以自己动手玩沙。
  es:
    name: Festival de la Arena de Haeundae
    description: Antes de que lleguen los bañistas, la playa de Haeundae se convierte en taller de escultura. Artistas coreanos y extranjeros compactan la arena con agua y tallan obras mucho más altas que una persona, con un tema distinto cada año. Fíjese en los gestos y los pliegues de la ropa. También hay actuaciones junto al mar y espacios para modelar.
  pt:
    name: Festival da Areia de Haeundae
    description: Antes de os banhistas chegarem, a praia de Haeundae vira um ateliê de escultura. Artistas coreanos e estrangeiros compactam a areia com água e talham obras bem mais altas que uma pessoa, com um tema diferente a cada ano. Repare nas expressões e nas dobras das roupas. Há também apresentações à beira-mar e espaço para criar sua própria obra.
  vi:
    name: Lễ hội cát Haeundae
    description: Trước khi khách tắm biển đổ về, bãi Haeundae trở thành xưởng điêu khắc. Nghệ sĩ trong và ngoài nước nén cát với nước rồi tạc những tác phẩm cao vượt đầu người, mỗi năm một chủ đề. Hãy nhìn kỹ từng nét mặt và nếp áo. Bên bờ biển còn có biểu diễn và khu để bạn tự tay đắp cát.
  th:
    name: เทศกาลทรายแฮอุนแด
    description: ก่อนนักท่องเที่ยวหน้าร้อนจะมาถึง หาดแฮอุนแดกลายเป็นห้องทำงานของประติมากร ศิลปินเกาหลีและต่างชาติอัดทรายด้วยน้ำแล้วแกะเป็นผลงานสูงท่วมหัว โดยเปลี่ยนหัวข้อทุกปี ลองดูสีหน้าและรอยพับของเสื้อผ้าใกล้ ๆ ยังมีการแสดงริมทะเลและกิจกรรมให้ก่อทรายเองด้วย
  id:
    name: Festival Pasir Haeundae
    description: Sebelum pelancong musim panas tiba, Pantai Haeundae menjadi sanggar pematung. Seniman Korea dan mancanegara memadatkan pasir dengan air lalu memahat karya yang jauh lebih tinggi daripada manusia, dengan tema berbeda setiap tahun. Perhatikan raut wajah dan lipatan pakaiannya. Ada pula pertunjukan tepi laut dan kesempatan membentuk pasir sendiri.
