- id: 1796-hwaseong-walls-completed
  year: 1796
  calendar: gregorian
  lunarDate: { year: 1796, month: 8, day: 19 }
  placeIds: [tour-125555]
  source:
    dataset: annals
    reference: wva_12008019_001
  texts:
    ko:
      title: 수원 화성의 성곽이 완성되다
      summary: 실록은 이날 정조의 새 도시 수원을 두른 성이 완성되었다고 적었습니다. 거중기 같은 새 기계를 쓰고 일꾼에게 품삯을 준 덕분에 6킬로미터 가까운 성벽을 세 해가 안 되어 쌓았습니다.
    en:
      title: Hwaseong's walls are completed
      summary: The Annals record the completion of the fortress around King Jeongjo's new city of Suwon. With paid labourers and newly designed lifting machines, nearly six kilometres of wall had gone up in under three years.
    ja:
      title: 水原華城の城郭が完成
      summary: 実録はこの日、正祖の新都市、水原を囲む城が完成したと記しています。新しい起重機を使い、人夫に賃金を払ったことで、六キロ近い城壁が三年足らずで築かれました。
    zh-Hans:
      title: 水原华城城郭告成
      summary: 据实录记载，环绕正祖新城水原的城郭于这天完工。由于支付工钱并使用新式起重机械，近六公里的城墙不到三年便筑成。
    es:
      title: Se terminan las murallas de Hwaseong
      summary: Los Anales registran el fin de la fortaleza de Suwon, la nueva ciudad del rey Jeongjo. Con obreros pagados y nuevas grúas, casi seis kilómetros de muralla se alzaron en menos de tres años.
    pt:
      title: As muralhas de Hwaseong ficam prontas
      summary: Os Anais registram a conclusão da fortaleza de Suwon, a nova cidade do rei Jeongjo. Com operários pagos e novos guindastes, quase seis quilômetros de muralha subiram em menos de três anos.
    vi:
      title: Hoàn thành tường thành Hwaseong
      summary: Thực lục chép việc xây xong tòa thành quanh Suwon, đô thị mới của vua Jeongjo. Nhờ trả công cho thợ và dùng máy nâng mới, gần sáu kilômét tường hoàn tất trong chưa đầy ba năm.
    th:
      title: กำแพงฮวาซองสร้างเสร็จ
      summary: พงศาวดารบันทึกว่าป้อมรอบซูวอน เมืองใหม่ของพระเจ้าชองโจ สร้างเสร็จในวันนี้ ด้วยแรงงานที่ได้ค่าจ้างและเครื่องยกแบบใหม่ กำแพงเกือบหกกิโลเมตรจึงเสร็จในไม่ถึงสามปี
    id:
      title: Tembok Hwaseong rampung
      summary: Babad mencatat rampungnya benteng di sekeliling Suwon, kota baru Raja Jeongjo. Berkat pekerja berupah dan mesin pengangkat baru, hampir enam kilometer tembok berdiri dalam kurang dari tiga tahun.
