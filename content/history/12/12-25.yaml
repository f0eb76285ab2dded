- id: 1971-bangudae-discovered
  year: 1971
  calendar: gregorian
  placeIds: [tour-128184]
  source:
    dataset: web
    reference: https://www.yna.co.kr/view/AKR20130205175800057
  texts:
    ko:
      title: 반구대 암각화를 발견하다
      summary: 마을 사람들의 말을 듣고 배를 띄운 학자들이 울주의 강가 절벽에서 고래와 호랑이, 사슴 그림을 찾아냈습니다. 성탄절에 알려진 이 바위에는 세계에서 가장 이른 고래 사냥 장면의 하나가 새겨져 있습니다.
    en:
      title: The Bangudae whales are discovered
      summary: Following a tip from villagers, scholars took a boat to a riverside cliff in Ulju and found carvings of whales, tigers and deer. The Christmas Day discovery includes some of the earliest known pictures of whaling.
    ja:
      title: 盤亀台の岩刻画を発見
      summary: 村人の話を頼りに舟を出した研究者が、蔚州の川辺の崖でクジラやトラ、シカの絵を見つけました。クリスマスに発見されたこの岩には、世界最古級の捕鯨の場面が刻まれています。
    zh-Hans:
      title: 发现盘龟台岩刻画
      summary: 学者们依照村民的线索乘船前往，在蔚州河边的崖壁上找到了鲸、虎和鹿的图像。这项圣诞节的发现包含世界上最早的捕鲸场景之一。
    es:
      title: Descubren las ballenas de Bangudae
      summary: Avisados por vecinos, unos investigadores llegaron en barca a un risco a orillas de un río de Ulju y hallaron ballenas, tigres y ciervos grabados. El hallazgo navideño incluye algunas de las escenas balleneras más antiguas que se conocen.
    pt:
      title: As baleias de Bangudae são descobertas
      summary: Avisados por moradores, pesquisadores foram de barco a um penhasco à beira de um rio em Ulju e encontraram baleias, tigres e cervos gravados. O achado natalino inclui algumas das mais antigas cenas conhecidas de caça à baleia.
    vi:
      title: Phát hiện tranh khắc Bangudae
      summary: Theo lời dân làng, các học giả đi thuyền tới vách đá ven sông ở Ulju và thấy hình khắc cá voi, hổ, hươu. Phát hiện ngày Giáng sinh này có những cảnh săn cá voi thuộc loại sớm nhất từng được biết đến.
    th:
      title: ค้นพบภาพวาฬพันกูแด
      summary: นักวิชาการล่องเรือตามคำบอกของชาวบ้านและพบภาพวาฬ เสือ และกวางบนผาริมน้ำในอุลจู การค้นพบวันคริสต์มาสนี้มีภาพล่าวาฬที่เก่าแก่ที่สุดชุดหนึ่ง
    id:
      title: Paus Bangudae ditemukan
      summary: Berbekal petunjuk warga, para peneliti berperahu ke tebing tepi sungai di Ulju dan menemukan ukiran paus, harimau, dan rusa. Temuan hari Natal itu memuat sebagian gambar perburuan paus tertua yang diketahui.
