- id: 1983-separated-families-broadcast
  year: 1983
  calendar: gregorian
  placeIds: [tour-127548]
  source:
    dataset: wikidata
    reference: Q16220483
  texts:
    ko:
      title: 이산가족을 찾습니다
      summary: 전쟁으로 헤어진 가족을 찾는 하룻밤짜리 생방송이 신청이 쏟아지면서 138일 동안 이어져, 1만여 건의 상봉을 이루어 냈습니다. 임진각에는 이 방송을 상징하는 노래 잃어버린 30년의 노래비가 서 있습니다.
    en:
      title: Television searches for separated families
      summary: A live programme to find relatives parted by the war, planned for one night, drew so many appeals that it ran for 138 days and brought about over ten thousand reunions. A monument at Imjingak carries its signature song, Thirty Lost Years.
    ja:
      title: 離散家族を捜す生放送
      summary: 戦争で別れた家族を捜す一夜限りの生放送は、申し込みが殺到して138日間続き、1万件を超える再会を実現しました。臨津閣には、番組を象徴する歌「失われた30年」の歌碑が立っています。
    zh-Hans:
      title: 寻找离散家属的直播
      summary: 原定只播一晚的寻亲直播因申请蜂拥而至，持续了一百三十八天，促成一万多例因战争失散的亲人重逢。临津阁立有这档节目的代表歌曲《失去的三十年》的歌碑。
    es:
      title: La televisión busca a las familias separadas
      summary: Un programa en directo para hallar a parientes separados por la guerra, previsto para una noche, recibió tantas peticiones que duró 138 días y logró más de diez mil reencuentros. Un monumento en Imjingak recoge su canción emblemática, Treinta años perdidos.
    pt:
      title: A televisão procura famílias separadas
      summary: Um programa ao vivo para achar parentes separados pela guerra, previsto para uma noite, recebeu tantos pedidos que durou 138 dias e promoveu mais de dez mil reencontros. Um monumento em Imjingak traz sua canção-símbolo, Trinta Anos Perdidos.
    vi:
      title: Truyền hình tìm gia đình ly tán
      summary: Chương trình trực tiếp tìm người thân ly tán vì chiến tranh, dự kiến chỉ một đêm, nhận quá nhiều đơn nên kéo dài 138 ngày và tạo nên hơn mười nghìn cuộc đoàn tụ. Ở Imjingak có tấm bia khắc bài hát biểu tượng Ba mươi năm đã mất.
    th:
      title: โทรทัศน์ตามหาครอบครัวที่พลัดพราก
      summary: รายการสดตามหาญาติที่พลัดพรากเพราะสงครามซึ่งวางไว้คืนเดียว มีผู้สมัครล้นจนออกอากาศนาน 138 วันและพาครอบครัวมาพบกันกว่าหมื่นราย ที่อิมจินกักมีศิลาจารึกเพลงประจำรายการชื่อสามสิบปีที่สูญหาย
    id:
      title: Televisi mencari keluarga yang terpisah
      summary: Siaran langsung pencarian kerabat yang terpisah oleh perang, semula untuk satu malam, kebanjiran permohonan sehingga berlangsung 138 hari dan menghasilkan lebih dari sepuluh ribu reuni. Sebuah tugu di Imjingak memuat lagu khasnya, Tiga Puluh Tahun yang Hilang.
