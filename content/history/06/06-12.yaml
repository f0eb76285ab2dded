- id: 2002-naksan-park-created
  year: 2002
  calendar: gregorian
  placeIds: [tour-129501]
  source:
    dataset: kowiki-article
    reference: 낙산
  texts:
    ko:
      title: 낙산, 공원으로 돌아오다
      summary: 아파트와 집들에 뒤덮였던 서울 도심 동쪽의 낙산이 건물을 걷어 내고 나무를 심어 공원이 되었습니다. 낙타 등을 닮았다는 능선에서는 이제 옛 성곽을 따라 걸으며 도심을 내려다볼 수 있습니다.
    en:
      title: Naksan becomes a park
      summary: Naksan, the hill on the east side of old Seoul, was turned into a park after apartment blocks and houses were cleared from its slopes. You can now follow the city wall along its camel-backed ridge and look out over the centre.
    ja:
      title: 駱山が公園に
      summary: アパートや住宅に覆われていたソウル都心の東の駱山が、建物を取り除いて公園に生まれ変わりました。ラクダの背に似た尾根では、いま城壁に沿って歩きながら都心を見渡せます。
    zh-Hans:
      title: 骆山变身公园
      summary: 首尔老城东侧的骆山在拆除山坡上的公寓和民房后建成公园。如今可以沿着形似驼背的山脊漫步古城墙，俯瞰市中心。
    es:
      title: Naksan se convierte en parque
      summary: Naksan, la colina del este del viejo Seúl, se transformó en parque tras despejar de bloques y casas sus laderas. Hoy se puede seguir la muralla por su cresta, parecida al lomo de un camello, y contemplar el centro.
    pt:
      title: Naksan vira parque
      summary: Naksan, a colina a leste da velha Seul, foi transformada em parque após a remoção de prédios e casas de suas encostas. Hoje é possível seguir a muralha pela crista, parecida com o dorso de um camelo, e contemplar o centro.
    vi:
      title: Naksan trở thành công viên
      summary: Naksan, ngọn đồi phía đông Seoul cổ, trở thành công viên sau khi chung cư và nhà cửa trên sườn được dỡ bỏ. Nay bạn có thể men theo tường thành trên sống đồi hình lưng lạc đà và ngắm khu trung tâm.
    th:
      title: นักซันกลายเป็นสวน
      summary: นักซัน เนินเขาทางตะวันออกของเมืองเก่าโซล กลายเป็นสวนหลังรื้ออาคารชุดและบ้านเรือนออกจากไหล่เขา วันนี้เดินเลียบกำแพงเมืองไปตามสันเขารูปหลังอูฐและชมวิวใจกลางเมืองได้
    id:
      title: Naksan menjadi taman
      summary: Naksan, bukit di sisi timur Seoul lama, diubah menjadi taman setelah rumah susun dan rumah di lerengnya dibongkar. Kini pengunjung dapat menyusuri tembok kota di punggung bukit yang mirip punuk unta sambil memandang pusat kota.
