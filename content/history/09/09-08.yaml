- id: 1945-dictionary-manuscript-found
  year: 1945
  calendar: gregorian
  placeIds: [tour-250364]
  source:
    dataset: khs
    reference: '1123420860000'
  texts:
    ko:
      title: 잃어버린 우리말 사전 원고를 찾다
      summary: 일제 경찰에 압수된 뒤 행방을 모르던 조선어학회의 사전 원고가 서울역 화물 창고에서 발견되었습니다. 십여 년 공들인 이 원고를 되찾은 덕분에 1947년 큰사전의 첫 권이 나올 수 있었습니다.
    en:
      title: A lost Korean dictionary turns up
      summary: The manuscript of the first great Korean dictionary, seized by colonial police and feared lost, was found in a freight warehouse at Seoul Station. Its recovery saved over a decade of work, and the first volume appeared in 1947.
    ja:
      title: 失われた辞書の原稿が見つかる
      summary: 植民地警察に押収され行方不明だった初の朝鮮語大辞典の原稿が、ソウル駅の貨物倉庫で見つかりました。十年余りの労作が救われ、1947年に第一巻が刊行されました。
    zh-Hans:
      title: 寻回失踪的韩语辞典手稿
      summary: 被殖民警察没收后下落不明的首部韩语大辞典手稿，在首尔站的货仓中被发现。十多年的心血得以保全，第一卷于1947年问世。
    es:
      title: Aparece un diccionario perdido
      summary: El manuscrito del primer gran diccionario coreano, confiscado por la policía colonial y dado por perdido, apareció en un almacén de mercancías de la estación de Seúl. Se salvó más de una década de trabajo, y el primer tomo salió en 1947.
    pt:
      title: Reaparece um dicionário perdido
      summary: O manuscrito do primeiro grande dicionário coreano, confiscado pela polícia colonial e dado como perdido, foi achado num depósito de cargas da estação de Seul. Salvou-se mais de uma década de trabalho, e o primeiro volume saiu em 1947.
    vi:
      title: Tìm lại bản thảo từ điển tiếng Hàn
      summary: Bản thảo đại từ điển tiếng Hàn đầu tiên, bị cảnh sát thuộc địa tịch thu và tưởng đã mất, được tìm thấy trong kho hàng ga Seoul. Công sức hơn mười năm được cứu, và tập đầu ra mắt năm 1947.
    th:
      title: พบต้นฉบับพจนานุกรมที่สูญหาย
      summary: ต้นฉบับพจนานุกรมเกาหลีฉบับใหญ่ชุดแรกที่ตำรวจอาณานิคมยึดไปจนเกรงกันว่าสูญหาย ถูกพบในโกดังสินค้าของสถานีโซล ผลงานกว่าสิบปีจึงรอดมาได้ และเล่มแรกตีพิมพ์ใน ค.ศ. 1947
    id:
      title: Naskah kamus yang hilang ditemukan
      summary: Naskah kamus besar pertama bahasa Korea, yang disita polisi kolonial dan dikhawatirkan hilang, ditemukan di gudang barang Stasiun Seoul. Kerja lebih dari satu dasawarsa terselamatkan, dan jilid pertamanya terbit pada 1947.
