- id: 1953-armistice-signed
  year: 1953
  calendar: gregorian
  placeIds: [tour-127548, tour-130431]
  source:
    dataset: kowiki-day-page
    reference: '07-27'
  texts:
    ko:
      title: 정전 협정 체결
      summary: 판문점에서 정전 협정이 맺어져 세 해에 걸친 전투가 멈추고 비무장지대가 생겼습니다. 풀려난 포로들이 건너온 자유의 다리가 임진각에 남아 있습니다.
    en:
      title: The Korean War armistice is signed
      summary: An armistice signed at Panmunjom halted three years of fighting and created the Demilitarized Zone. The Bridge of Freedom, which released prisoners of war crossed on their way south, still stands at Imjingak.
    ja:
      title: 朝鮮戦争の休戦協定
      summary: 板門店で休戦協定が結ばれ、三年にわたる戦闘がやんで非武装地帯が設けられました。解放された捕虜が南へ渡った自由の橋が、臨津閣に残っています。
    zh-Hans:
      title: 停战协定签署
      summary: 停战协定在板门店签署，持续三年的战斗停止，非军事区由此设立。获释战俘南归时走过的自由桥至今留在临津阁。
    es:
      title: Se firma el armisticio de Corea
      summary: El armisticio firmado en Panmunjom detuvo tres años de combates y creó la Zona Desmilitarizada. El Puente de la Libertad, que cruzaron los prisioneros de guerra liberados camino del sur, sigue en pie en Imjingak.
    pt:
      title: É assinado o armistício da Coreia
      summary: O armistício firmado em Panmunjom interrompeu três anos de combates e criou a Zona Desmilitarizada. A Ponte da Liberdade, cruzada pelos prisioneiros de guerra libertados a caminho do sul, continua de pé em Imjingak.
    vi:
      title: Ký hiệp định đình chiến
      summary: Hiệp định đình chiến ký tại Bàn Môn Điếm chấm dứt ba năm giao tranh và lập ra Khu phi quân sự. Cầu Tự Do, nơi các tù binh được trao trả đi qua để về miền Nam, vẫn còn ở Imjingak.
    th:
      title: ลงนามสงบศึกสงครามเกาหลี
      summary: ข้อตกลงสงบศึกที่ลงนาม ณ พันมุนจอมหยุดการสู้รบสามปีและก่อให้เกิดเขตปลอดทหาร สะพานเสรีภาพที่เชลยศึกผู้ได้รับการปล่อยตัวใช้ข้ามกลับมาทางใต้ยังคงอยู่ที่อิมจินกัก
    id:
      title: Gencatan senjata Perang Korea diteken
      summary: Gencatan senjata di Panmunjom menghentikan tiga tahun pertempuran dan membentuk Zona Demiliterisasi. Jembatan Kebebasan, yang dilintasi tawanan perang yang dibebaskan menuju selatan, masih berdiri di Imjingak.
