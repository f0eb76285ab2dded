- id: 1446-dongnae-walled
  year: 1446
  calendar: gregorian
  lunarDate: { year: 1446, month: 10, day: 1 }
  placeIds: [tour-2654613]
  source:
    dataset: annals
    reference: wda_12810001_002
  texts:
    ko:
      title: 동래에 성을 쌓다
      summary: 실록은 이날 일본과 마주한 관문 고을 동래에 성을 쌓았다고 적었습니다. 이 읍성은 임진왜란 초기에 함락되었고, 지금 언덕에 복원된 성벽은 1731년에 넓혀 쌓은 선을 따릅니다.
    en:
      title: Dongnae is walled
      summary: The Annals record the building of a wall around Dongnae, the gateway district facing Japan. It fell in the first days of the 1592 invasion, and the restored ramparts above Busan follow the larger circuit of 1731.
    ja:
      title: 東萊に城を築く
      summary: 実録はこの日、日本に面した関門の町、東萊に城を築いたと記しています。城は1592年の侵攻の初めに落ち、釜山を見下ろす復元された城壁は1731年に広げた線をたどっています。
    zh-Hans:
      title: 东莱筑城
      summary: 实录记载，这天在面向日本的门户东莱修筑了城池。此城在1592年战争初期陷落，如今釜山山坡上复原的城墙沿用的是1731年扩建后的走向。
    es:
      title: Dongnae se amuralla
      summary: Los Anales registran la construcción de la muralla de Dongnae, puerta del reino frente a Japón. Cayó al inicio de la invasión de 1592, y los muros restaurados sobre Busan siguen el trazado ampliado de 1731.
    pt:
      title: Dongnae ganha muralhas
      summary: Os Anais registram a construção da muralha de Dongnae, porta do reino voltada para o Japão. Ela caiu no início da invasão de 1592, e os muros restaurados acima de Busan seguem o traçado ampliado de 1731.
    vi:
      title: Xây thành Dongnae
      summary: Thực lục chép việc xây thành ở Dongnae, cửa ngõ đối diện Nhật Bản. Thành thất thủ đầu cuộc xâm lược 1592, còn tường phục dựng hiện nay phía trên Busan theo vòng thành mở rộng năm 1731.
    th:
      title: สร้างกำแพงเมืองทงแน
      summary: พงศาวดารบันทึกการสร้างกำแพงรอบทงแน เมืองหน้าด่านที่หันสู่ญี่ปุ่น เมืองแตกในช่วงต้นการรุกราน ค.ศ. 1592 ส่วนกำแพงที่บูรณะแล้วเหนือเมืองปูซานเป็นแนวที่ขยายเมื่อ ค.ศ. 1731
    id:
      title: Dongnae dikelilingi tembok
      summary: Babad mencatat pembangunan tembok Dongnae, gerbang kerajaan yang menghadap Jepang. Kota ini jatuh pada awal invasi 1592, dan tembok hasil pemugaran di atas Busan mengikuti perluasan tahun 1731.
