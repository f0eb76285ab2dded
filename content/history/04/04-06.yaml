- id: 1979-bomun-resort-opens
  year: 1979
  calendar: gregorian
  placeIds: [tour-126230]
  source:
    dataset: tourapi
    reference: '2732162'
  texts:
    ko:
      title: 보문관광단지 개장
      summary: 신라의 옛 도읍 경주 동쪽의 인공 호수 둘레에 한국 최초의 관광단지가 문을 열었습니다. 호텔을 유적에서 떨어진 곳에 모은 보문단지는 이제 호숫가 벚꽃 길로 이름났습니다.
    en:
      title: Korea's first resort complex opens
      summary: The Bomun Tourist Complex, the country's first planned resort, opened around an artificial lake east of Gyeongju. It gathered hotels at a distance from the ancient Silla sites, and its shore is now known for cherry blossom walks.
    ja:
      title: 普門観光団地が開業
      summary: 新羅の古都、慶州の東にある人造湖のまわりに、韓国初の観光団地が開業しました。遺跡から離れた場所にホテルを集めたこの一帯は、いまでは湖畔の桜並木で知られています。
    zh-Hans:
      title: 普门旅游区开放
      summary: 韩国第一个规划建设的旅游区在新罗古都庆州以东的人工湖畔开放。这里把酒店集中在远离古迹的地方，如今以湖边的樱花道闻名。
    es:
      title: Abre el primer complejo turístico de Corea
      summary: El Complejo Turístico de Bomun, el primero planificado del país, abrió en torno a un lago artificial al este de Gyeongju. Agrupó los hoteles lejos de los restos de Silla, y su orilla es hoy conocida por los cerezos en flor.
    pt:
      title: Abre o primeiro complexo turístico da Coreia
      summary: O Complexo Turístico de Bomun, o primeiro planejado do país, abriu em volta de um lago artificial a leste de Gyeongju. Ele reuniu os hotéis longe das ruínas de Silla, e sua orla é hoje conhecida pelas cerejeiras em flor.
    vi:
      title: Khu du lịch đầu tiên mở cửa
      summary: Bomun, khu du lịch quy hoạch đầu tiên của Hàn Quốc, mở cửa quanh một hồ nhân tạo phía đông Gyeongju. Nơi đây tập trung khách sạn cách xa các di tích Silla, và bờ hồ nay nổi tiếng với đường hoa anh đào.
    th:
      title: เปิดเขตท่องเที่ยวแห่งแรกของเกาหลี
      summary: เขตท่องเที่ยวโพมุน แหล่งพักผ่อนตามผังแห่งแรกของประเทศ เปิดรอบทะเลสาบขุดทางตะวันออกของคยองจู ที่นี่รวมโรงแรมไว้ห่างจากโบราณสถานชิลลา และปัจจุบันริมทะเลสาบขึ้นชื่อเรื่องทางเดินชมซากุระ
    id:
      title: Kawasan wisata pertama Korea dibuka
      summary: Kawasan Wisata Bomun, resor terencana pertama di Korea, dibuka di sekeliling danau buatan di timur Gyeongju. Hotel-hotel dikumpulkan jauh dari situs kuno Silla, dan tepi danaunya kini terkenal dengan jalur bunga sakura.
