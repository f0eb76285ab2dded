- id: 1997-imf-bailout
  year: 1997
  calendar: gregorian
  placeIds: [tour-1849416]
  source:
    dataset: kowiki-day-page
    reference: '12-03'
  texts:
    ko:
      title: 국제통화기금 구제금융 합의
      summary: 외환이 바닥난 한국이 혹독한 구조조정을 조건으로 국제통화기금의 긴급 지원을 받기로 했습니다. 대한민국역사박물관은 뒤이은 대량 실직과 금 모으기 운동을 현대사의 한 장면으로 다룹니다.
    en:
      title: Korea agrees to an emergency bailout
      summary: With its foreign reserves nearly gone, Korea accepted a rescue from the International Monetary Fund in return for harsh restructuring. The National Museum of Korean Contemporary History recalls the mass layoffs and citizens' gold drive that followed.
    ja:
      title: 国際通貨基金の支援に合意
      summary: 外貨が底をついた韓国は、厳しい構造調整を条件に国際通貨基金の緊急支援を受け入れました。大韓民国歴史博物館は、その後の大量失業や金集め運動を伝えています。
    zh-Hans:
      title: 韩国接受紧急援助
      summary: 外汇几近枯竭的韩国以严厉的结构调整为条件，接受国际货币基金组织的援助。大韩民国历史博物馆记录了随后的失业潮和民众献金运动。
    es:
      title: Corea acepta un rescate financiero
      summary: Casi sin divisas, Corea aceptó la ayuda del Fondo Monetario Internacional a cambio de un duro ajuste. El Museo Nacional de Historia Contemporánea recuerda los despidos masivos y la colecta ciudadana de oro que siguieron.
    pt:
      title: A Coreia aceita um resgate financeiro
      summary: Quase sem reservas, a Coreia aceitou ajuda do Fundo Monetário Internacional em troca de duro ajuste. O Museu Nacional de História Contemporânea lembra as demissões em massa e a coleta popular de ouro que se seguiram.
    vi:
      title: Hàn Quốc nhận gói cứu trợ
      summary: Gần cạn ngoại tệ, Hàn Quốc nhận cứu trợ của Quỹ Tiền tệ Quốc tế kèm điều kiện tái cơ cấu khắc nghiệt. Bảo tàng Lịch sử Đương đại nhắc lại làn sóng sa thải và phong trào người dân góp vàng sau đó.
    th:
      title: เกาหลีรับเงินกู้ฉุกเฉิน
      summary: เมื่อเงินสำรองเกือบหมด เกาหลีรับความช่วยเหลือจากกองทุนการเงินระหว่างประเทศแลกกับการปรับโครงสร้างอย่างหนัก พิพิธภัณฑ์ประวัติศาสตร์ร่วมสมัยเล่าถึงการเลิกจ้างครั้งใหญ่และการระดมทองคำของประชาชนที่ตามมา
    id:
      title: Korea menerima dana talangan
      summary: Dengan devisa nyaris habis, Korea menerima bantuan Dana Moneter Internasional dengan syarat restrukturisasi berat. Museum Nasional Sejarah Kontemporer mengenang pemecatan massal dan gerakan pengumpulan emas sesudahnya.
- id: 1902-first-mass-at-gyesan
  year: 1902
  calendar: gregorian
  placeIds: [tour-2042995]
  source:
    dataset: kowiki-article
    reference: 계산성당
  texts:
    ko:
      title: 대구 계산성당의 첫 미사
      summary: 한옥 성당이 불탄 이듬해, 같은 자리에 새로 지은 서양식 벽돌 성당에서 첫 미사가 열렸습니다. 두 첨탑이 솟은 계산성당은 지금 대구 근대골목의 상징입니다.
    en:
      title: First Mass at Daegu's Gyesan Cathedral
      summary: A year after their Korean-style church burned down, Daegu's Catholics held their first Mass in the brick building that replaced it. Its twin spires are now a landmark on the city's Modern History Streets.
    ja:
      title: 大邱の桂山聖堂で初ミサ
      summary: 韓屋の聖堂が焼けた翌年、同じ場所に建てられたれんがの聖堂で大邱の信者たちが初のミサをささげました。二つの尖塔は、今では大邱近代路地の象徴です。
    zh-Hans:
      title: 大邱桂山圣堂首台弥撒
      summary: 韩屋式教堂焚毁的次年，原址新建的砖砌教堂举行了首台弥撒。它的双尖塔如今是大邱近代胡同的地标。
    es:
      title: Primera misa en la catedral de Gyesan
      summary: Un año después de arder su iglesia de estilo coreano, los católicos de Daegu celebraron la primera misa en el templo de ladrillo que la sustituyó. Sus dos agujas son hoy un símbolo de la ruta de historia moderna de la ciudad.
    pt:
      title: Primeira missa na Catedral de Gyesan
      summary: Um ano após o incêndio de sua igreja em estilo coreano, os católicos de Daegu celebraram a primeira missa no templo de tijolos que a substituiu. Suas duas torres são hoje símbolo do roteiro de história moderna da cidade.
    vi:
      title: Thánh lễ đầu tiên ở nhà thờ Gyesan
      summary: Một năm sau khi nhà thờ kiểu Hàn bị cháy, giáo dân Daegu dự thánh lễ đầu tiên trong nhà thờ gạch mới. Đôi tháp nhọn nay là biểu tượng của phố lịch sử cận đại trong thành phố.
    th:
      title: มิสซาแรกที่อาสนวิหารคเยซัน
      summary: หนึ่งปีหลังโบสถ์ทรงเกาหลีถูกไฟไหม้ ชาวคาทอลิกแทกูร่วมมิสซาแรกในโบสถ์อิฐหลังใหม่ ยอดแหลมคู่เป็นสัญลักษณ์ของตรอกประวัติศาสตร์สมัยใหม่ในปัจจุบัน
    id:
      title: Misa pertama di Katedral Gyesan
      summary: Setahun setelah gereja bergaya Koreanya terbakar, umat Katolik Daegu menggelar misa pertama di gedung bata penggantinya. Menara kembarnya kini menjadi ikon jalur sejarah modern kota itu.
