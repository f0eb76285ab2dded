id: tour-391883
region: gangwon
lat: 37.672547
lng: 128.711022
address: 강원특별자치도 평창군 대관령로 135-9
importance: 3
startDate: '2027-01-29'
endDate: '2027-02-09'
texts:
  ko:
    name: 대관령눈꽃축제
    description: '1993년 대관령의 청년들이 한산한 겨울에 손님을 불러 모으려고 시작한 축제입니다. 고원에 넉넉히 쌓이는 눈이 높은 눈벽과 커다란 조각으로 바뀌고, 양 떼 목장이나 황태 덕장 같은 고장의 풍경이 소재가 되기도 합니다. 조각 사이를 걸은 뒤에는 눈썰매와 얼음 미끄럼틀을 타고 겨울 스포츠도 체험해 보시기 바랍니다.'
  en:
    name: Daegwallyeong Snow Festival
    description: Young residents of Daegwallyeong started this festival in 1993 to bring visitors during the quiet season. The plateau's plentiful snow becomes high walls and giant sculptures, sometimes showing local scenes such as sheep pastures or racks of drying pollock. After walking among the carvings, take a turn on the sleds and ice slides or try a winter sport.
  ja:
    name: 大関嶺雪花祭り
    description: '1993年、大関嶺の若者たちが閑散とする冬に人を呼ぼうと始めた祭りです。高原にたっぷり積もる雪が高い壁や大きな雪像に変わり、羊の牧場やスケトウダラの干し場など、地元の風景が題材になることもあります。雪像の間を歩いたあとは、そりや氷の滑り台、冬のスポーツ体験をお楽しみください。'
  zh-Hans:
    name: 大关岭雪花节
    description: '1993年，大关岭的年轻人为了在冷清的冬季招徕游客，办起了这个节日。高原上丰厚的积雪化作高高的雪墙和巨型雪雕，绵羊牧场、明太鱼晾晒架等当地风景也会成为题材。逛完雪雕，还可以坐雪橇、溜冰滑梯，体验一下冬季运动。'
  es:
    name: Festival de la Nieve de Daegwallyeong
    description: Los jóvenes de Daegwallyeong crearon esta fiesta en 1993 para atraer visitantes en temporada baja. La abundante nieve de la meseta se convierte en altos muros y esculturas gigantes, que a veces retratan escenas locales, como pastos de ovejas o secaderos de abadejo. Tras pasear entre las figuras, láncese en trineo o por los toboganes de hielo, o pruebe un deporte de invierno.
  pt:
    name: Festival da Neve de Daegwallyeong
    description: Jovens de Daegwallyeong criaram esta festa em 1993 para atrair visitantes na baixa temporada. A neve farta do planalto vira muros altos e esculturas gigantes, que às vezes retratam cenas locais, como pastos de ovelhas ou varais de polaca secando. Depois de passear entre as figuras, desça de trenó ou pelos escorregadores de gelo, ou experimente um esporte de inverno.
  vi:
    name: Lễ hội hoa tuyết Daegwallyeong
    description: Thanh niên Daegwallyeong khởi xướng lễ hội này năm 1993 để thu hút khách vào mùa vắng. Lớp tuyết dày của cao nguyên hóa thành những bức tường cao và tượng khổng lồ, có khi tái hiện cảnh địa phương như đồng cừu hay giàn phơi cá minh thái. Dạo xem tượng xong, bạn có thể chơi xe trượt, cầu trượt băng hoặc thử một môn thể thao mùa đông.
  th:
    name: เทศกาลหิมะแทกวัลลย็อง
    description: คนหนุ่มสาวแห่งแทกวัลลย็องริเริ่มเทศกาลนี้เมื่อ ค.ศ. 1993 เพื่อดึงผู้คนมาเยือนในฤดูที่เงียบเหงา หิมะหนาบนที่ราบสูงกลายเป็นกำแพงสูงและประติมากรรมขนาดยักษ์ บางชิ้นเล่าภาพท้องถิ่นอย่างทุ่งเลี้ยงแกะหรือราวตากปลาพอลล็อก เดินชมแล้วอย่าลืมเล่นเลื่อน สไลเดอร์น้ำแข็ง หรือลองกีฬาฤดูหนาวสักอย่าง
  id:
    name: Festival Salju Daegwallyeong
    description: Para pemuda Daegwallyeong merintis festival ini pada 1993 untuk mendatangkan pengunjung di musim sepi. Salju dataran tinggi yang melimpah diubah menjadi dinding tinggi dan patung raksasa, yang kadang menggambarkan pemandangan setempat seperti padang domba atau rak penjemur ikan polok. Setelah berkeliling, naiklah kereta luncur dan perosotan es, atau cobalah olahraga musim dingin.
