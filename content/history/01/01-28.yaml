- id: 1444-hangul-created
  year: 1444
  calendar: gregorian
  lunarDate: { year: 1443, month: 12, day: 30 }
  placeIds: [tour-126508, tour-125573]
  source:
    dataset: annals
    reference: wda_12512030_002
  texts:
    ko:
      title: 훈민정음 창제
      summary: 실록은 이날, 세종이 그달에 누구나 우리말을 적을 수 있는 스물여덟 글자를 손수 만들었다고 기록했습니다. 경복궁에서 태어난 이 글자는 1446년에 반포되었고, 오늘날 한글이라 불립니다.
    en:
      title: King Sejong creates an alphabet
      summary: The royal annals record under this day that King Sejong had that month personally devised twenty-eight letters with which anyone could write Korean. The script, created at Gyeongbokgung Palace, was published in 1446 and is known today as Hangeul.
    ja:
      title: 訓民正音の創製
      summary: 実録はこの日の条に、世宗がその月、誰もが自国の言葉を書ける28の文字を自ら作ったと記しています。景福宮で生まれたこの文字は1446年に公布され、今日ではハングルと呼ばれています。
    zh-Hans:
      title: 世宗创制训民正音
      summary: '《实录》在这一天记载，世宗当月亲自创制了二十八个字母，让人人都能书写本国语言。这套诞生于景福宫的文字于1446年颁布，就是今天的韩文。'
    es:
      title: El rey Sejong crea un alfabeto
      summary: Los anales reales anotan este día que Sejong había ideado ese mes veintiocho letras con las que cualquiera podía escribir el coreano. La escritura, nacida en el Palacio Gyeongbokgung, se promulgó en 1446 y hoy se llama hangul.
    pt:
      title: O rei Sejong cria um alfabeto
      summary: Os anais reais registram neste dia que Sejong havia criado, naquele mês, vinte e oito letras com que qualquer um poderia escrever o coreano. A escrita, nascida no Palácio Gyeongbokgung, foi promulgada em 1446 e hoje se chama hangul.
    vi:
      title: Vua Sejong sáng tạo bảng chữ cái
      summary: Thực lục ghi vào ngày này rằng trong tháng ấy vua Sejong đã đích thân tạo ra hai mươi tám chữ cái để ai cũng viết được tiếng Hàn. Bộ chữ ra đời ở Cung điện Gyeongbokgung được ban bố năm 1446 và nay gọi là Hangeul.
    th:
      title: พระเจ้าเซจงประดิษฐ์อักษร
      summary: พงศาวดารบันทึกไว้ในวันนี้ว่า ในเดือนนั้นพระเจ้าเซจงทรงประดิษฐ์อักษร 28 ตัวด้วยพระองค์เองเพื่อให้ทุกคนเขียนภาษาเกาหลีได้ อักษรที่กำเนิดในพระราชวังคยองบกกุงนี้ประกาศใช้ใน ค.ศ. 1446 และปัจจุบันเรียกว่าฮันกึล
    id:
      title: Raja Sejong menciptakan aksara
      summary: Babad kerajaan mencatat pada hari ini bahwa bulan itu Raja Sejong menciptakan sendiri dua puluh delapan huruf agar siapa pun dapat menulis bahasa Korea. Aksara yang lahir di Istana Gyeongbokgung ini diumumkan pada 1446 dan kini disebut Hangeul.
