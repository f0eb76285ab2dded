- id: 1909-yi-jae-myeong-attack
  year: 1909
  calendar: gregorian
  placeIds: [tour-126804]
  source:
    dataset: kowiki-article
    reference: 명동성당
  texts:
    ko:
      title: 이재명, 이완용을 습격하다
      summary: 청년 독립운동가 이재명이 벨기에 국왕의 추도식을 마치고 나오던 친일 총리 이완용을 찔러 중상을 입혔습니다. 이듬해 순국한 그를 기리는 표석이 명동성당 앞에 있습니다.
    en:
      title: An attack on the prime minister at Myeongdong
      summary: The young activist Yi Jae-myeong badly wounded pro-Japanese prime minister Yi Wan-yong as he left a memorial service for the Belgian king. The attacker was executed the next year, and a stone outside Myeongdong Cathedral marks the spot.
    ja:
      title: 李在明、李完用を襲撃
      summary: 独立運動家の李在明が、ベルギー国王の追悼式を終えた親日派の総理、李完用に重傷を負わせました。彼は翌年処刑され、明洞聖堂の前に現場を示す石碑があります。
    zh-Hans:
      title: 李在明行刺李完用
      summary: 青年志士李在明重伤了刚参加完比利时国王追悼会的亲日总理李完用。他次年被处死，明洞圣堂前立有标示事发地的石碑。
    es:
      title: Atentado contra el primer ministro
      summary: El joven activista Yi Jae-myeong hirió de gravedad al primer ministro projaponés Yi Wan-yong al salir de un funeral por el rey belga. El atacante fue ejecutado al año siguiente, y una piedra ante la catedral de Myeongdong señala el lugar.
    pt:
      title: Atentado contra o primeiro-ministro
      summary: O jovem ativista Yi Jae-myeong feriu gravemente o primeiro-ministro pró-japonês Yi Wan-yong na saída de uma missa pelo rei belga. O autor do ataque foi executado no ano seguinte, e uma pedra diante da Catedral de Myeongdong marca o local.
    vi:
      title: Yi Jae-myeong tấn công Yi Wan-yong
      summary: Nhà hoạt động trẻ Yi Jae-myeong làm thủ tướng thân Nhật Yi Wan-yong trọng thương sau lễ tưởng niệm vua Bỉ. Anh bị xử tử năm sau, và tấm bia trước nhà thờ Myeongdong đánh dấu hiện trường.
    th:
      title: อีแจมยองลอบทำร้ายนายกรัฐมนตรี
      summary: นักเคลื่อนไหวหนุ่มอีแจมยองทำร้ายอีวันยง นายกรัฐมนตรีฝ่ายนิยมญี่ปุ่น จนสาหัสหลังพิธีไว้อาลัยกษัตริย์เบลเยียม เขาถูกประหารในปีถัดมา และมีป้ายหินหน้าอาสนวิหารมยองดงบอกจุดเกิดเหตุ
    id:
      title: Serangan terhadap perdana menteri
      summary: Aktivis muda Yi Jae-myeong melukai parah Perdana Menteri Yi Wan-yong yang pro-Jepang seusai misa arwah raja Belgia. Sang penyerang dieksekusi setahun kemudian, dan batu di depan Katedral Myeongdong menandai lokasinya.
