- id: 1987-june-twenty-ninth-declaration
  year: 1987
  calendar: gregorian
  placeIds: [tour-1849416, tour-2775505]
  source:
    dataset: kowiki-day-page
    reference: '06-29'
  texts:
    ko:
      title: '6·29 선언'
      summary: '20일 가까이 이어진 전국의 시위 끝에 여당 대통령 후보 노태우가 대통령 직선제와 정치범 석방, 언론 자유를 받아들이겠다고 발표했습니다. 그해 가을 지금의 헌법이 나오기까지의 과정을 대한민국역사박물관에서 볼 수 있습니다.'
    en:
      title: The June 29 Declaration
      summary: After nearly three weeks of nationwide protest, the ruling party's candidate Roh Tae-woo conceded direct presidential elections, the release of political prisoners and press freedom. The National Museum of Korean Contemporary History shows how this led to the present constitution that autumn.
    ja:
      title: '6・29民主化宣言'
      summary: '3週間近い全国のデモの末、与党の大統領候補、盧泰愚が大統領直接選挙と政治犯の釈放、言論の自由を受け入れると発表しました。その秋に現行憲法が生まれるまでの過程は、大韓民国歴史博物館で見られます。'
    zh-Hans:
      title: 六二九宣言
      summary: 在全国示威持续近三周后，执政党总统候选人卢泰愚宣布接受总统直选、释放政治犯和新闻自由。大韩民国历史博物馆展示了由此到当年秋天现行宪法诞生的过程。
    es:
      title: La Declaración del 29 de Junio
      summary: Tras casi tres semanas de protestas en todo el país, el candidato oficialista Roh Tae-woo aceptó la elección presidencial directa, la liberación de presos políticos y la libertad de prensa. El Museo Nacional de Historia Contemporánea muestra cómo se llegó ese otoño a la Constitución actual.
    pt:
      title: A Declaração de 29 de Junho
      summary: Após quase três semanas de protestos, o candidato governista Roh Tae-woo aceitou eleições presidenciais diretas, a libertação de presos políticos e a liberdade de imprensa. O Museu Nacional de História Contemporânea mostra como se chegou, naquele outono, à atual Constituição.
    vi:
      title: Tuyên bố ngày 29 tháng 6
      summary: Sau gần ba tuần biểu tình toàn quốc, ứng viên đảng cầm quyền Roh Tae-woo chấp nhận bầu tổng thống trực tiếp, thả tù chính trị và tự do báo chí. Bảo tàng Lịch sử Đương đại Hàn Quốc cho thấy con đường dẫn đến bản hiến pháp hiện hành mùa thu năm đó.
    th:
      title: คำประกาศ 29 มิถุนายน
      summary: หลังการประท้วงทั่วประเทศเกือบสามสัปดาห์ โนแทอู ผู้สมัครของพรรครัฐบาล ยอมรับการเลือกประธานาธิบดีโดยตรง การปล่อยนักโทษการเมือง และเสรีภาพสื่อ พิพิธภัณฑ์ประวัติศาสตร์ร่วมสมัยเกาหลีแสดงเส้นทางสู่รัฐธรรมนูญปัจจุบันในฤดูใบไม้ร่วงปีนั้น
    id:
      title: Deklarasi 29 Juni
      summary: Setelah hampir tiga pekan protes nasional, calon partai berkuasa Roh Tae-woo menyetujui pemilihan presiden langsung, pembebasan tahanan politik, dan kebebasan pers. Museum Nasional Sejarah Kontemporer Korea menunjukkan jalannya menuju konstitusi sekarang pada musim gugur itu.
