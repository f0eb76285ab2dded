id: tour-506523
region: jeonbuk
lat: 36.002342
lng: 127.662575
address: 전북특별자치도 무주군 무주읍 한풍루로 326-17
importance: 2
startDate: '2026-09-04'
endDate: '2026-09-12'
texts:
  ko:
    name: 무주반딧불축제
    description: 반딧불이는 물이 맑고 밤이 어두운 곳에서만 삽니다. 산골 무주는 그 서식지가 천연기념물로 보호되는 고장입니다. 늦여름 축제의 백미는 해가 진 뒤 안내를 받아 들길로 나가, 풀숲 위로 떠오르는 야생의 불빛을 만나는 탐사입니다. 읍내에서는 생태 체험과 공연이 열립니다. 탐사는 미리 예약하고 현장에서는 휴대전화 불빛을 꺼 주시기 바랍니다.
  en:
    name: Muju Firefly Festival
    description: Fireflies need clean water and dark nights, and in mountainous Muju their habitat is protected as a Natural Monument. The heart of this late summer festival is a guided outing after dusk to watch wild lights rise from the grass. Nature activities and performances take place in town. Reserve the outing in advance, and keep your phone dark on the trail.
  ja:
    name: 茂朱ホタル祭り
    description: ホタルは水が澄み、夜が暗い場所にしかすめません。山あいの茂朱では、その生息地が天然記念物として守られています。晩夏の祭りの目玉は、日没後に案内人と野道へ出て、草むらから舞い上がる野生の光を見る探訪です。町では自然体験や公演も開かれます。探訪は事前に予約し、現地では携帯電話の明かりを消してください。
  zh-Hans:
    name: 茂朱萤火虫节
    description: 萤火虫只生活在水清夜暗的地方，山乡茂朱的栖息地被列为天然纪念物加以保护。这个夏末节日的重头戏，是天黑后跟随向导走上乡间小路，看野生的点点萤光从草丛升起。镇上还有生态体验和演出。探访活动请提前预约，途中不要点亮手机。
  es:
    name: Festival de las Luciérnagas de Muju
    description: Las luciérnagas necesitan agua limpia y noches oscuras, y en la montañosa Muju su hábitat es Monumento Natural. Lo principal de esta fiesta de finales de verano es una salida guiada al anochecer para ver sus luces elevarse de la hierba. En el pueblo hay actividades de naturaleza y espectáculos. Reserve la salida y no encienda el teléfono en el camino.
  pt:
    name: Festival dos Vaga-Lumes de Muju
    description: Os vaga-lumes precisam de água limpa e noites escuras, e na montanhosa Muju seu hábitat é Monumento Natural. O ponto alto desta festa de fim de verão é uma saída guiada ao anoitecer para ver as luzes subirem do capim. Na cidade há atividades de natureza e espetáculos. Reserve o passeio e mantenha o celular apagado na trilha.
  vi:
    name: Lễ hội đom đóm Muju
    description: Đom đóm cần nước sạch và đêm tối, và ở vùng núi Muju, nơi sống của chúng được bảo vệ như Di tích Thiên nhiên. Điểm nhấn của lễ hội cuối hè này là chuyến đi có hướng dẫn sau hoàng hôn để ngắm đốm sáng bay lên từ bãi cỏ. Trong thị trấn có hoạt động sinh thái và biểu diễn. Hãy đặt chỗ trước và tắt ánh sáng điện thoại trên đường.
  th:
    name: เทศกาลหิ่งห้อยมูจู
    description: หิ่งห้อยอยู่ได้เฉพาะที่น้ำสะอาดและกลางคืนมืดสนิท ถิ่นอาศัยของพวกมันในเมืองภูเขามูจูจึงได้รับการคุ้มครองเป็นอนุสรณ์ธรรมชาติ หัวใจของงานปลายฤดูร้อนนี้คือการตามผู้นำทางออกไปหลังพลบค่ำเพื่อดูแสงลอยขึ้นจากพงหญ้า ในตัวเมืองมีกิจกรรมธรรมชาติและการแสดง ควรจองล่วงหน้าและงดใช้แสงโทรศัพท์ระหว่างทาง
  id:
    name: Festival Kunang-kunang Muju
    description: Kunang-kunang memerlukan air bersih dan malam gelap, dan di pegunungan Muju habitatnya dilindungi sebagai Monumen Alam. Inti festival akhir musim panas ini adalah tur berpemandu selepas senja untuk melihat cahayanya naik dari rerumputan. Kegiatan alam dan pertunjukan digelar di kota. Pesanlah tur lebih dahulu dan jangan nyalakan ponsel di jalur.
