id: tour-1608530
region: busan
lat: 35.10375
lng: 129.017596
address: 부산광역시 서구 임시수도기념로 45
importance: 2
category: history
placeType: museum
era: modern
closedWeekdays: [monday]
texts:
  ko:
    name: 임시수도기념관
    description: 한국전쟁 동안 부산은 천 일 남짓 대한민국의 수도였고, 이 붉은 벽돌집은 대통령 관저였습니다. 본래는 일제강점기인 1926년에 경상남도 도지사의 관사로 지은 건물입니다. 이승만 대통령은 1953년까지 이곳에 머물며 국정을 결정하고 외국 손님을 맞았습니다. 재현해 놓은 응접실과 서재, 부엌을 보면 한 나라를 이끌던 공간이 얼마나 작았는지 실감할 수 있습니다. 뒤편 전시관은 담장 밖의 이야기, 판잣집에서 하루하루를 버틴 피란민의 삶을 들려줍니다.
  en:
    name: Provisional Capital Memorial Hall
    description: For about a thousand days of the Korean War, Busan was the capital of South Korea, and this red-brick house was the presidential residence. It had been built in 1926, under Japanese rule, for the provincial governor. Syngman Rhee made wartime decisions and received foreign visitors here until 1953. The recreated reception room, study and kitchen show how small a space the country was run from. Behind the house, an exhibition hall tells the story outside the gate, where refugees survived in hillside shacks.
  ja:
    name: 臨時首都記念館
    description: 朝鮮戦争中の約千日間、釜山は韓国の首都であり、この赤れんがの家が大統領官邸でした。もとは日本統治下の1926年に、慶尚南道知事の官舎として建てられたものです。李承晩大統領は1953年までここで戦時の決定を下し、外国の賓客を迎えました。再現された応接室や書斎、台所を見ると、国を動かした場所の小ささを実感できます。裏手の展示館は門の外の物語、バラックで日々をしのいだ避難民の暮らしを伝えています。
  zh-Hans:
    name: 临时首都纪念馆
    description: 朝鲜战争期间，釜山做了约一千天的韩国首都，这栋红砖小楼就是当时的总统官邸。它建于日本殖民统治时期的1926年，原为庆尚南道知事的官舍。直到1953年，李承晚都在这里作出战时决策、接待外宾。看看复原的会客室、书房和厨房，便能体会当年主持国政的空间是多么狭小。楼后的展览馆讲述的则是大门之外的故事，也就是难民在山坡棚屋里艰难度日的生活。
  es:
    name: Museo Conmemorativo de la Capital Provisional
    description: Durante unos mil días de la guerra de Corea, Busan fue la capital surcoreana, y esta casa de ladrillo rojo, la residencia presidencial. Se había construido en 1926, bajo dominio japonés, para el gobernador provincial. Syngman Rhee tomó aquí decisiones de guerra y recibió a visitantes extranjeros hasta 1953. El salón, el despacho y la cocina recreados muestran desde qué espacio tan pequeño se gobernaba el país. Detrás, una sala de exposiciones cuenta lo que ocurría tras la verja, donde los refugiados sobrevivían en chozas.
  pt:
    name: Memorial da Capital Provisória
    description: Por cerca de mil dias da Guerra da Coreia, Busan foi a capital sul-coreana, e esta casa de tijolos vermelhos, a residência presidencial. Ela fora construída em 1926, sob domínio japonês, para o governador da província. Syngman Rhee tomou aqui decisões de guerra e recebeu visitantes estrangeiros até 1953. A sala de visitas, o gabinete e a cozinha recriados mostram como era pequeno o espaço de onde se governava o país. Nos fundos, uma exposição conta a vida além do portão, onde refugiados sobreviviam em barracos.
  vi:
    name: Nhà lưu niệm Thủ đô Lâm thời
    description: Trong khoảng một nghìn ngày của Chiến tranh Triều Tiên, Busan là thủ đô Hàn Quốc và ngôi nhà gạch đỏ này là dinh tổng thống. Nhà được xây năm 1926, thời Nhật cai trị, cho tỉnh trưởng. Tại đây, Syngman Rhee ra các quyết định thời chiến và tiếp khách nước ngoài cho đến năm 1953. Phòng khách, thư phòng và gian bếp được tái hiện cho thấy nơi điều hành đất nước nhỏ đến mức nào. Nhà trưng bày phía sau kể chuyện bên ngoài cánh cổng, nơi dân chạy nạn sống lay lắt trong lều ván.
  th:
    name: หออนุสรณ์เมืองหลวงชั่วคราว
    description: ราวหนึ่งพันวันในสงครามเกาหลี ปูซานเป็นเมืองหลวงของเกาหลีใต้ และบ้านอิฐแดงหลังนี้คือทำเนียบประธานาธิบดี เดิมสร้างเป็นจวนผู้ว่าราชการจังหวัดใน ค.ศ. 1926 สมัยญี่ปุ่นปกครอง อีซึงมันตัดสินใจเรื่องสงครามและรับแขกต่างประเทศที่นี่จนถึง ค.ศ. 1953 ห้องรับแขก ห้องทำงาน และครัวที่จำลองไว้ทำให้เห็นว่าประเทศถูกบริหารจากพื้นที่เล็กเพียงใด อาคารจัดแสดงด้านหลังเล่าเรื่องนอกรั้ว คือชีวิตผู้ลี้ภัยที่ดิ้นรนอยู่ในเพิงริมเขา
  id:
    name: Balai Peringatan Ibu Kota Sementara
    description: Selama sekitar seribu hari dalam Perang Korea, Busan menjadi ibu kota Korea Selatan, dan rumah bata merah ini kediaman presidennya. Bangunan ini didirikan pada 1926, semasa penjajahan Jepang, untuk gubernur provinsi. Syngman Rhee mengambil keputusan perang dan menerima tamu asing di sini hingga 1953. Ruang tamu, ruang kerja, dan dapur yang ditata ulang menunjukkan betapa kecil tempat negara ini dikendalikan. Gedung pameran di belakang menuturkan kisah di luar pagar, tempat pengungsi bertahan di gubuk-gubuk.
