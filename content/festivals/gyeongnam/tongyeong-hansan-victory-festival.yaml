id: tour-507454
region: gyeongnam
lat: 34.840405
lng: 128.424629
address: 경상남도 통영시 통영해안로 267
importance: 2
startDate: '2026-08-12'
endDate: '2026-08-16'
texts:
  ko:
    name: 통영한산대첩축제
    description: '1592년 이순신 장군은 한산도 앞바다에서 배를 학의 날개처럼 펼쳐 일본 함대를 에워쌌습니다. 통영은 해마다 승전일 무렵 실제 바다에 배를 띄워 그 진형을 재현합니다. 뭍에서는 조선 수군 차림의 행렬이 통제사를 호위하며 항구 거리를 지납니다. 재현 장소를 미리 확인하고 바다가 잘 보이는 자리를 잡으시기 바랍니다.'
  en:
    name: Tongyeong Hansan Victory Festival
    description: In 1592, off Hansando Island, Admiral Yi Sun-sin spread his ships like a crane's wings and encircled a Japanese fleet. Around each anniversary, Tongyeong reenacts that formation with real boats on the sea. Ashore, marchers dressed as Joseon sailors escort their commander through the harbor streets. Check where the battle will be staged and find a spot overlooking the water.
  ja:
    name: 統営閑山大捷祭り
    description: '1592年、李舜臣将軍は閑山島沖で船を鶴の翼のように広げ、日本の水軍を包囲しました。統営では毎年その記念日のころ、実際の海に船を出して陣形を再現します。陸では朝鮮水軍の装いの行列が、司令官を守って港の通りを進みます。再現の場所を確かめ、海がよく見える席を取ってください。'
  zh-Hans:
    name: 统营闲山大捷节
    description: '1592年，李舜臣将军在闲山岛海域把战船如鹤翼般展开，包围了日本舰队。每年纪念日前后，统营都会出动船只，在海上重现这一阵形。岸上，身着朝鲜水军服装的队伍护卫统制使穿过港口街道。请先确认重演地点，找个看得清海面的位置。'
  es:
    name: Festival de la Victoria de Hansan en Tongyeong
    description: En 1592, frente a la isla Hansando, el almirante Yi Sun-sin desplegó sus naves como alas de grulla y cercó a una flota japonesa. Hacia cada aniversario, Tongyeong recrea esa formación con barcos en el mar. En tierra, figurantes vestidos de marinos de Joseon escoltan a su comandante por el puerto. Consulte dónde será la batalla y busque un sitio con vistas.
  pt:
    name: Festival da Vitória de Hansan em Tongyeong
    description: Em 1592, diante da ilha Hansando, o almirante Yi Sun-sin abriu seus navios como asas de grou e cercou uma frota japonesa. Perto de cada aniversário, Tongyeong recria essa formação com barcos no mar. Em terra, figurantes vestidos de marinheiros de Joseon escoltam o comandante pelas ruas do porto. Confira onde será a batalha e procure um lugar com vista.
  vi:
    name: Lễ hội đại thắng Hansan Tongyeong
    description: Năm 1592, ngoài khơi đảo Hansando, đô đốc Yi Sun-sin dàn thuyền như cánh hạc và bao vây hạm đội Nhật. Mỗi dịp kỷ niệm, Tongyeong tái hiện thế trận ấy bằng thuyền thật trên biển. Trên bờ, đoàn người mặc trang phục thủy quân Joseon hộ tống chủ tướng qua phố cảng. Hãy hỏi trước nơi diễn trận đánh và chọn chỗ nhìn rõ mặt biển.
  th:
    name: เทศกาลชัยชนะฮันซานแห่งทงยอง
    description: ใน ค.ศ. 1592 นอกเกาะฮันซันโด แม่ทัพอีซุนชินแปรขบวนเรือเป็นปีกนกกระเรียนเข้าล้อมกองเรือญี่ปุ่น ราววันครบรอบของทุกปี ทงยองจะจำลองกระบวนรบนั้นด้วยเรือจริงกลางทะเล บนฝั่งมีขบวนแต่งกายแบบทหารเรือโชซอนแห่ผู้บัญชาการผ่านย่านท่าเรือ ควรตรวจสอบจุดแสดงและหาที่ซึ่งมองเห็นทะเลชัด
  id:
    name: Festival Kemenangan Hansan Tongyeong
    description: Pada 1592, di lepas Pulau Hansando, Laksamana Yi Sun-sin membentangkan kapalnya seperti sayap bangau dan mengepung armada Jepang. Sekitar hari peringatannya, Tongyeong memperagakan formasi itu dengan kapal sungguhan di laut. Di darat, barisan berkostum pelaut Joseon mengawal panglima melintasi jalan pelabuhan. Periksa lokasi peragaan dan carilah tempat yang menghadap laut.
