- id: 1888-examination-graduates-honoured
  year: 1888
  calendar: gregorian
  lunarDate: { year: 1887, month: 12, day: 22 }
  placeIds: [tour-126508]
  source:
    dataset: annals
    reference: wza_12412022_001
  texts:
    ko:
      title: 근정전의 과거 합격자 발표
      summary: 고종이 경복궁 근정전에 나아가 문과와 무과 급제자에게 합격 증서를 주는 의식을 열었습니다. 고려 때부터 900년 넘게 관리를 뽑아 온 과거 제도는 그로부터 6년 뒤 폐지되었습니다.
    en:
      title: Honours for examination graduates
      summary: King Gojong presided in the throne hall of Gyeongbokgung Palace as successful civil and military candidates received their certificates. The state examinations, which had selected Korea's officials for more than nine centuries, were abolished just six years later.
    ja:
      title: 勤政殿で科挙の合格証授与式
      summary: 高宗が景福宮の勤政殿に出て、文科と武科の合格者に証書を授ける儀式を行いました。900年以上にわたり官僚を選んできた科挙は、そのわずか6年後に廃止されます。
    zh-Hans:
      title: 勤政殿科举放榜
      summary: 高宗亲临景福宫勤政殿，举行向文武科及第者颁发证书的仪式。仅仅六年后，选拔官员九百多年的科举制度便被废除。
    es:
      title: Honores para los aprobados
      summary: El rey Gojong presidió en el salón del trono de Gyeongbokgung la entrega de diplomas a los candidatos civiles y militares aprobados. Los exámenes estatales, que habían seleccionado funcionarios durante más de nueve siglos, se abolieron solo seis años después.
    pt:
      title: Honras aos aprovados nos exames
      summary: O rei Gojong presidiu, na sala do trono de Gyeongbokgung, a entrega de diplomas aos candidatos civis e militares aprovados. Os exames estatais, que selecionavam funcionários havia mais de nove séculos, foram abolidos apenas seis anos depois.
    vi:
      title: Lễ xướng danh tân khoa
      summary: Vua Gojong ngự tại chính điện Gyeongbokgung làm lễ trao bằng cho những người đỗ khoa văn và khoa võ. Chế độ khoa cử đã tuyển chọn quan lại suốt hơn chín thế kỷ bị bãi bỏ chỉ sáu năm sau đó.
    th:
      title: พิธีประกาศผู้สอบได้เป็นขุนนาง
      summary: พระเจ้าโคจงเสด็จออกท้องพระโรงพระราชวังคยองบกกุงในพิธีมอบใบรับรองแก่ผู้สอบผ่านฝ่ายพลเรือนและทหาร ระบบสอบที่ใช้คัดเลือกขุนนางมากว่าเก้าศตวรรษถูกยกเลิกในอีกเพียงหกปีต่อมา
    id:
      title: Penghormatan bagi lulusan ujian negara
      summary: Raja Gojong memimpin penyerahan ijazah kepada peserta ujian sipil dan militer yang lulus di balairung Istana Gyeongbokgung. Ujian negara yang menyaring pejabat selama lebih dari sembilan abad itu dihapus hanya enam tahun kemudian.
