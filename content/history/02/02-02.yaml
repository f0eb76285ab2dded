- id: 1849-hansando-garrison
  year: 1849
  calendar: gregorian
  lunarDate: { year: 1849, month: 1, day: 10 }
  placeIds: [tour-2763965]
  source:
    dataset: annals
    reference: wxa_11501010_004
  texts:
    ko:
      title: 한산도에 진을 두다
      summary: 조정이 통영 앞바다의 길목을 지키는 한산도에 수군 진을 설치하게 했습니다. 250여 년 전 이순신이 지금의 제승당 자리에서 삼도 수군을 지휘하던 바로 그 섬입니다.
    en:
      title: A garrison for Hansando
      summary: The court ordered a naval garrison to be set up on Hansando, the island guarding the sea approach to Tongyeong. Some 250 years earlier Admiral Yi Sun-sin had commanded the southern fleets from here, where Jeseungdang now stands.
    ja:
      title: 閑山島に鎮を設置
      summary: 朝廷は、統営への海の入り口を守る閑山島に水軍の拠点を置くよう命じました。約250年前、李舜臣が現在の制勝堂の場所で三道の水軍を指揮した島です。
    zh-Hans:
      title: 在闲山岛设镇
      summary: 朝廷下令在扼守统营海上门户的闲山岛设置水军镇。约二百五十年前，李舜臣正是在岛上如今制胜堂所在之处统率三道水军。
    es:
      title: Una guarnición para Hansando
      summary: La corte ordenó establecer una guarnición naval en Hansando, la isla que guarda la entrada marítima de Tongyeong. Unos 250 años antes, el almirante Yi Sun-sin había dirigido las flotas del sur desde donde hoy se alza Jeseungdang.
    pt:
      title: Uma guarnição para Hansando
      summary: A corte mandou instalar uma guarnição naval em Hansando, a ilha que guarda o acesso marítimo a Tongyeong. Cerca de 250 anos antes, o almirante Yi Sun-sin comandara as frotas do sul de onde hoje fica Jeseungdang.
    vi:
      title: Lập đồn trên đảo Hansando
      summary: Triều đình ra lệnh lập đồn thủy quân trên Hansando, hòn đảo trấn giữ lối vào Tongyeong. Khoảng 250 năm trước đó, Đô đốc Yi Sun-sin đã chỉ huy thủy quân ba tỉnh từ nơi nay là Jeseungdang.
    th:
      title: ตั้งกองรักษาการณ์ที่ฮันซันโด
      summary: ราชสำนักสั่งตั้งฐานทัพเรือบนเกาะฮันซันโดซึ่งคุมเส้นทางทะเลสู่ทงยอง ราว 250 ปีก่อนหน้านั้น แม่ทัพอีซุนชินเคยบัญชาการกองเรือภาคใต้จากจุดที่เป็นเชซึงดังในปัจจุบัน
    id:
      title: Garnisun untuk Hansando
      summary: Istana memerintahkan pendirian garnisun laut di Hansando, pulau penjaga jalur masuk ke Tongyeong. Sekitar 250 tahun sebelumnya, Laksamana Yi Sun-sin memimpin armada selatan dari tempat Jeseungdang kini berdiri.
