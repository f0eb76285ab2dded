- id: 1953-mutual-defense-treaty-initialed
  year: 1953
  calendar: gregorian
  placeIds: [tour-264133]
  source:
    dataset: kowiki-article
    reference: 한미상호방위조약
  texts:
    ko:
      title: 한미상호방위조약 가조인
      summary: 정전 열이틀 뒤, 변영태 외무부 장관과 덜레스 미국 국무장관이 동맹의 바탕이 될 조약에 가조인했습니다. 협상의 무대였던 이승만 대통령의 관저 경무대는 지금의 청와대 자리에 있었습니다.
    en:
      title: The alliance with the United States is initialled
      summary: Twelve days after the armistice, the Korean and American foreign ministers initialled the mutual defence treaty that still binds their countries. Talks were held at Gyeongmudae, President Syngman Rhee's residence on the grounds of today's Cheong Wa Dae.
    ja:
      title: 米韓相互防衛条約に仮調印
      summary: 休戦の十二日後、韓国と米国の外相が今も両国を結ぶ相互防衛条約に仮調印しました。交渉の舞台となった李承晩大統領の官邸、景武台は今の青瓦台の敷地にありました。
    zh-Hans:
      title: 韩美草签共同防御条约
      summary: 停战十二天后，韩美两国外长草签了至今仍维系两国的共同防御条约。举行会谈的李承晚总统官邸景武台，就在今天的青瓦台院内。
    es:
      title: Se rubrica la alianza con Estados Unidos
      summary: Doce días después del armisticio, los cancilleres de Corea y Estados Unidos rubricaron el tratado de defensa mutua que aún une a ambos países. Se negoció en Gyeongmudae, residencia del presidente Syngman Rhee en el actual recinto de Cheong Wa Dae.
    pt:
      title: A aliança com os Estados Unidos é rubricada
      summary: Doze dias após o armistício, os chanceleres da Coreia e dos Estados Unidos rubricaram o tratado de defesa mútua que ainda une os dois países. As conversas ocorreram em Gyeongmudae, residência do presidente Syngman Rhee na atual Cheong Wa Dae.
    vi:
      title: Ký tắt hiệp ước phòng thủ Hàn Mỹ
      summary: Mười hai ngày sau đình chiến, ngoại trưởng Hàn Quốc và Mỹ ký tắt hiệp ước phòng thủ chung đến nay vẫn gắn kết hai nước. Đàm phán diễn ra ở Gyeongmudae, dinh Tổng thống Syngman Rhee trong khuôn viên Nhà Xanh ngày nay.
    th:
      title: ลงนามย่อสนธิสัญญาพันธมิตรกับสหรัฐ
      summary: สิบสองวันหลังสงบศึก รัฐมนตรีต่างประเทศเกาหลีและสหรัฐลงนามย่อสนธิสัญญาป้องกันร่วมที่ยังผูกพันสองประเทศจนทุกวันนี้ การเจรจามีขึ้นที่คยองมูแด ทำเนียบของประธานาธิบดีอีซึงมันในบริเวณชองวาแดปัจจุบัน
    id:
      title: Aliansi dengan Amerika Serikat diparaf
      summary: Dua belas hari setelah gencatan senjata, menteri luar negeri Korea dan Amerika memaraf perjanjian pertahanan bersama yang masih mengikat kedua negara. Perundingan berlangsung di Gyeongmudae, kediaman Presiden Syngman Rhee di kawasan Cheong Wa Dae sekarang.
