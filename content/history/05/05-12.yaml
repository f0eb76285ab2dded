- id: 1962-namsan-cable-car-opens
  year: 1962
  calendar: gregorian
  placeIds: [tour-126535]
  source:
    dataset: tourapi
    reference: '128776'
  texts:
    ko:
      title: 남산 케이블카 운행 시작
      summary: 한국 최초의 여객용 케이블카가 서울 남산을 오르내리기 시작했습니다. 정상의 탑보다 10년 넘게 먼저 생긴 이 노선은 지금도 남산서울타워로 가는 사람들을 실어 나릅니다.
    en:
      title: The Namsan cable car starts running
      summary: Korea's first passenger cable car began carrying sightseers up Namsan, the mountain in the middle of Seoul. The line is more than a decade older than the tower on the summit and still takes visitors to its foot today.
    ja:
      title: 南山ケーブルカーが開業
      summary: 韓国初の旅客用ロープウェイが、ソウルの南山で運行を始めました。山頂のタワーより10年以上早く生まれたこの路線は、いまも南山ソウルタワーへ向かう人々を運んでいます。
    zh-Hans:
      title: 南山缆车开通
      summary: 韩国第一条客运缆车开始载客登上首尔南山。这条线路比山顶的高塔还早十多年，至今仍把游客送往南山首尔塔脚下。
    es:
      title: Arranca el teleférico de Namsan
      summary: El primer teleférico de pasajeros de Corea empezó a subir visitantes a Namsan, el monte del centro de Seúl. La línea es más de una década anterior a la torre de la cima y aún lleva viajeros hasta su base.
    pt:
      title: Começa a operar o teleférico de Namsan
      summary: O primeiro teleférico de passageiros da Coreia começou a levar visitantes a Namsan, o monte no centro de Seul. A linha é mais de uma década mais antiga que a torre do cume e ainda conduz turistas até sua base.
    vi:
      title: Cáp treo Namsan bắt đầu chạy
      summary: Tuyến cáp treo chở khách đầu tiên của Hàn Quốc bắt đầu đưa người lên núi Namsan giữa Seoul. Tuyến này có trước ngọn tháp trên đỉnh hơn mười năm và đến nay vẫn chở khách tới chân tháp.
    th:
      title: กระเช้านัมซันเริ่มให้บริการ
      summary: กระเช้าโดยสารสายแรกของเกาหลีเริ่มพานักท่องเที่ยวขึ้นเขานัมซันกลางกรุงโซล เส้นทางนี้เก่ากว่าหอคอยบนยอดเขากว่าสิบปี และยังพาผู้คนไปถึงเชิงหอคอยจนทุกวันนี้
    id:
      title: Kereta gantung Namsan mulai beroperasi
      summary: Kereta gantung penumpang pertama Korea mulai membawa wisatawan mendaki Namsan, gunung di tengah Seoul. Jalur ini lebih tua satu dasawarsa lebih daripada menara di puncaknya dan masih mengantar pengunjung ke kaki menara.
